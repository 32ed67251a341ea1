package main

import (
	"log/slog"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

const sourceArguments = `-osm-land a -osm-lakes a -osm-rivers a -gshhg-land a -gshhg-lakes a -gshhg-lake-islands a
	-lakes a -borders a -countries a -marine-areas a -places a`

func runWithOutputs(t *testing.T, outputArguments string) error {
	t.Helper()
	arguments := strings.Fields(sourceArguments + " " + outputArguments)
	return run(t.Context(), arguments, "invalid address", slog.New(slog.DiscardHandler))
}

func TestRunNamesAMissingOption(t *testing.T) {
	err := runWithOutputs(t, "-shoreline-output shoreline.gz")

	assert.ErrorContains(t, err, "-basemap-output is required")
}

func TestRunRefusesAMissingOutputDirectoryBeforeBuilding(t *testing.T) {
	err := runWithOutputs(t, "-shoreline-output shoreline.gz -basemap-output missing/basemap.pmtiles")

	assert.ErrorContains(t, err, "check directory of missing/basemap.pmtiles")
}
