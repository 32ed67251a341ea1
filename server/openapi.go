// Package server holds the HTTP contract that the server and the app are generated from.
package server

import (
	_ "embed"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool -modfile=tools.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var openAPISource []byte

// LoadOpenAPIDocument parses openapi.yaml and resolves its references.
func LoadOpenAPIDocument() (*openapi3.T, error) {
	document, err := openapi3.NewLoader().LoadFromData(openAPISource)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return document, nil
}
