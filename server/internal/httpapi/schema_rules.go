package httpapi

import (
	"fmt"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// validateValue checks a scalar that was decoded as encoding/json does.
func validateValue(field string, value any, schema *openapi3.Schema) error {
	if text, isText := value.(string); isText && !matchesFormat(text, schema.Format) || !schema.IsMatching(value) {
		return invalidFieldError{field, describeSchema(schema)}
	}
	return nil
}

// matchesFormat uses the parsers of the generated code. kin-openapi does not check a UUID, and its
// date-time pattern accepts February 31.
func matchesFormat(text, format string) bool {
	switch format {
	case "uuid":
		return uuid.Validate(text) == nil
	case "date-time":
		_, err := time.Parse(time.RFC3339, text)
		return err == nil
	default:
		return true
	}
}

// describeSchema states what a valid value is, as the reason of an invalidFieldError.
func describeSchema(schema *openapi3.Schema) string {
	typeName := schema.Type.Slice()[0]
	switch {
	case len(schema.Enum) > 0:
		return "must be one of: " + formatEnum(schema.Enum)
	case schema.Format == "uuid":
		return "must be a UUID"
	case schema.Format == "date-time":
		return "must be an RFC 3339 time"
	case schema.Pattern != "":
		return "must match " + schema.Pattern
	case schema.MaxLength != nil:
		return fmt.Sprintf("must be a string of %d to %d characters", schema.MinLength, *schema.MaxLength)
	case schema.Min != nil && schema.Max != nil:
		return fmt.Sprintf("must be of type %s, from %g to %g", typeName, *schema.Min, *schema.Max)
	case schema.Min != nil:
		return fmt.Sprintf("must be of type %s, at least %g", typeName, *schema.Min)
	default:
		return "must be of type " + typeName
	}
}

func formatEnum(values []any) string {
	var names []string
	for _, value := range values {
		if name, isText := value.(string); isText {
			names = append(names, name)
		}
	}
	return strings.Join(names, ", ")
}
