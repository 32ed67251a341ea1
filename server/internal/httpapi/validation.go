package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"maps"
	"net/http"
	"slices"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"offing/server"
)

const maxBodyBytes = 4096

type routeKey struct{ method, template string }

type operationRules struct {
	parameters []*openapi3.Parameter
	bodySchema *openapi3.Schema
}

// requestValidator checks requests against the schemas of openapi.yaml. It replaces kin-openapi's
// request filter, which matches the route a second time and quotes the whole body in its errors.
type requestValidator map[routeKey]operationRules

func newRequestValidator() (requestValidator, error) {
	document, err := server.LoadOpenAPIDocument()
	if err != nil {
		return nil, err
	}
	toGinTemplate := strings.NewReplacer("{", ":", "}", "")
	validator := requestValidator{}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			var rules operationRules
			for _, parameter := range slices.Concat(pathItem.Parameters, operation.Parameters) {
				rules.parameters = append(rules.parameters, parameter.Value)
			}
			if operation.RequestBody != nil {
				rules.bodySchema = operation.RequestBody.Value.Content.Get(gin.MIMEJSON).Schema.Value
			}
			validator[routeKey{method, toGinTemplate.Replace(path)}] = rules
		}
	}
	return validator, nil
}

func (v requestValidator) validateRequest(c *gin.Context) {
	if c.Request.ContentLength > maxBodyBytes {
		respondWithError(c, errBodyTooLarge)
		return
	}
	rules := v[routeKey{c.Request.Method, c.FullPath()}]
	for _, parameter := range rules.parameters {
		if err := validateParameter(c, parameter); err != nil {
			respondWithError(c, err)
			return
		}
	}
	if rules.bodySchema != nil {
		if err := validateBody(c, rules.bodySchema); err != nil {
			respondWithError(c, err)
		}
	}
}

func validateParameter(c *gin.Context, parameter *openapi3.Parameter) error {
	var texts []string
	if parameter.In == openapi3.ParameterInPath {
		texts = []string{c.Param(parameter.Name)}
	} else {
		texts = c.QueryArray(parameter.Name)
	}
	switch {
	case len(texts) == 0 && parameter.Required:
		return invalidFieldError{parameter.Name, "is required"}
	case len(texts) == 0:
		return nil
	case len(texts) > 1:
		return invalidFieldError{parameter.Name, "must occur once"}
	}

	schema := parameter.Schema.Value
	value, err := parseParameter(texts[0], schema)
	if err != nil {
		return invalidFieldError{parameter.Name, describeSchema(schema)}
	}
	return validateValue(parameter.Name, value, schema)
}

// parseParameter converts text to the value that JSON decoding gives for the schema's type.
func parseParameter(text string, schema *openapi3.Schema) (any, error) {
	switch {
	case schema.Type.Is(openapi3.TypeNumber):
		return strconv.ParseFloat(text, 64)
	case schema.Type.Is(openapi3.TypeInteger):
		integer, err := strconv.Atoi(text)
		return float64(integer), err
	default:
		return text, nil
	}
}

// validateBody leaves the body readable for the handler.
func validateBody(c *gin.Context, schema *openapi3.Schema) error {
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return errBodyTooLarge
	}
	if err != nil {
		return invalidFieldError{"body", "is incomplete"}
	}
	// A web page can send other content types to any origin without a preflight request.
	if !strings.EqualFold(c.ContentType(), gin.MIMEJSON) {
		return invalidFieldError{"Content-Type", "must be application/json"}
	}
	var properties map[string]json.RawMessage
	if json.Unmarshal(body, &properties) != nil || properties == nil {
		return invalidFieldError{"body", "must be a JSON object"}
	}
	if err := validateProperties(properties, schema); err != nil {
		return err
	}

	// encoding/json matches names in any letter case, so an unknown "LAT" would replace the
	// validated "lat". The handler therefore gets the schema's properties only.
	maps.DeleteFunc(properties, func(name string, _ json.RawMessage) bool { return schema.Properties[name] == nil })
	if body, err = json.Marshal(properties); err != nil {
		return err
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	return nil
}

func validateProperties(properties map[string]json.RawMessage, schema *openapi3.Schema) error {
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		source, isPresent := properties[name]
		if !isPresent {
			if slices.Contains(schema.Required, name) {
				return invalidFieldError{name, "is required"}
			}
			continue
		}
		propertySchema := schema.Properties[name].Value
		var value any
		if json.Unmarshal(source, &value) != nil {
			return invalidFieldError{name, describeSchema(propertySchema)}
		}
		if err := validateValue(name, value, propertySchema); err != nil {
			return err
		}
	}
	return nil
}

// respondWithBindingError handles a parameter that passed validation and that the generated code
// then failed to parse. It drops that code's error, which quotes the value.
func respondWithBindingError(c *gin.Context, _ error, _ int) {
	respondWithError(c, invalidFieldError{"parameter", "is malformed"})
}
