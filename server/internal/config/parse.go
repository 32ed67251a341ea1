package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"
)

// parseEnvironment fills and validates Settings. Its errors name the environment variable.
func parseEnvironment[Settings any](environment []string) (Settings, error) {
	settings, err := env.ParseAsWithOptions[Settings](env.Options{
		Environment: env.ToMap(environment),
		FuncMap: map[reflect.Type]env.ParserFunc{
			// Also applies to the items of a list, which are often written "a, b".
			reflect.TypeFor[string](): func(text string) (any, error) { return strings.TrimSpace(text), nil },
		},
	})
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[Settings]().FieldByName(parseError.Name)
		return settings, fmt.Errorf("environment variable %s: %w", getVariableName(field), parseError.Err)
	}
	if err != nil {
		return settings, err
	}

	rules := validator.New()
	rules.RegisterTagNameFunc(getVariableName)
	err = rules.Struct(settings)
	if violations, ok := errors.AsType[validator.ValidationErrors](err); ok {
		rule := strings.TrimSuffix(violations[0].Tag()+"="+violations[0].Param(), "=")
		return settings, fmt.Errorf("environment variable %s violates the rule %q", violations[0].Field(), rule)
	}
	return settings, err
}

func getVariableName(field reflect.StructField) string {
	return field.Tag.Get("env")
}
