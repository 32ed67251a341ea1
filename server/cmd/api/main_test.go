package main

import (
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestAPIImportsNoCgoPackage(t *testing.T) {
	const format = "{{if and .CgoFiles (not .Standard)}}{{.ImportPath}}{{end}}"

	output, err := exec.Command("go", "list", "-deps", "-f", format, ".").Output()

	require.NoError(t, err)
	assert.Empty(t, strings.Fields(string(output)))
}
