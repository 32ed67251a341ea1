package geodata

import (
	"bytes"
	"encoding/json"
	"fmt"
	"math"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type tileFeature struct {
	Properties struct {
		Name    string `json:"name"`
		MinZoom int    `json:"min_zoom"`
	} `json:"properties"`
}

// queryLayer has GDAL decode the tile at the position, and returns the layer's features within radiusMeters of it.
func queryLayer(t *testing.T, archive []byte, layer string, zoom int, lat, lon, radiusMeters float64) []tileFeature {
	t.Helper()
	const halfWorldMeters = 20037508.34
	x, y := lon/180, math.Asinh(math.Tan(lat*math.Pi/180))/math.Pi
	column, row := uint64(math.Ldexp(1+x, zoom-1)), uint64(math.Ldexp(1-y, zoom-1))
	content := readTile(t, archive, computeTileID(zoom, column, row))
	// A layer's name is stored after its length. GDAL treats a missing layer as an error.
	if !bytes.Contains(content, append([]byte{byte(len(layer))}, layer...)) {
		return nil
	}
	path := filepath.Join(t.TempDir(), fmt.Sprintf("%d-%d-%d.pbf", zoom, column, row))
	require.NoError(t, os.WriteFile(path, content, 0o600))

	x, y = x*halfWorldMeters, y*halfWorldMeters
	output, err := exec.Command("ogr2ogr", "-f", "GeoJSON", "-oo", "CLIP=NO",
		"-spat", fmt.Sprint(x-radiusMeters), fmt.Sprint(y-radiusMeters), fmt.Sprint(x+radiusMeters), fmt.Sprint(y+radiusMeters),
		"/vsistdout/", path, layer).Output()
	require.NoError(t, err)
	var collection struct{ Features []tileFeature }
	require.NoError(t, json.Unmarshal(output, &collection))
	return collection.Features
}

type coverageCase struct {
	name     string
	layer    string
	lat, lon float64
	expected bool
}

func runCoverageCases(t *testing.T, archive []byte, testCases []coverageCase) {
	t.Helper()
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			features := queryLayer(t, archive, testCase.layer, maxTileZoom, testCase.lat, testCase.lon, 30)
			assert.Equal(t, testCase.expected, len(features) > 0)
		})
	}
}

func TestBuildBasemap(t *testing.T) {
	archive := buildTestOutput(t).Basemap

	runCoverageCases(t, archive, []coverageCase{
		{"interior is land", "land", 10.8, 10.5, true},
		{"harbour is not land", "land", 10.5, 10.95, false},
		{"harbour mouth is not land", "land", 10.5, 11, false},
		{"reclaimed land is land", "land", 10.545, 10.01, true},
		{"Great Lake is not land", "land", 43.5, -87, false},
		{"Great Lake island is land", "land", 43.8, -86.8, true},
		{"coarse Great Lake is left out", "lake", 43.5, -87.55, false},
		{"another lake is drawn", "lake", 43.5, -88.5, true},
		{"border is drawn", "border", 10.2, 10.5, true},
	})

	t.Run("land is present at every zoom", func(t *testing.T) {
		for zoom := range maxTileZoom + 1 {
			assert.NotEmpty(t, queryLayer(t, archive, "land", zoom, 43.5, -85.7, 30), "zoom %d", zoom)
		}
	})
	t.Run("a well-known town appears before its larger neighbour", func(t *testing.T) {
		minZoomByName := map[string]int{}
		for _, feature := range queryLayer(t, archive, "place", maxTileZoom, 10.01, 10.3, 10_000) {
			minZoomByName[feature.Properties.Name] = feature.Properties.MinZoom
		}
		assert.Equal(t, map[string]int{`Famous "Bay"`: 6, "Larger": 10}, minZoomByName)
	})
	t.Run("an inland village has no label", func(t *testing.T) {
		assert.Empty(t, queryLayer(t, archive, "place", maxTileZoom, 10.7, 10.5, 1000))
	})
	t.Run("a country label starts at its zoom", func(t *testing.T) {
		assert.Empty(t, queryLayer(t, archive, "country_label", 2, 10.8, 10.4, 50_000))
		assert.Len(t, queryLayer(t, archive, "country_label", 3, 10.8, 10.4, 50_000), 1)
	})
	t.Run("an ocean name in capitals gets title case", func(t *testing.T) {
		features := queryLayer(t, archive, "marine_label", 0, 25, 25, 100_000)
		require.Len(t, features, 1)
		assert.Equal(t, "Test Ocean", features[0].Properties.Name)
	})
}

func TestCommittedBasemap(t *testing.T) {
	requireGDAL(t)
	archive, err := os.ReadFile("../../../assets/geodata/basemap.pmtiles")
	require.NoError(t, err)

	runCoverageCases(t, archive, []coverageCase{
		{"Sydney is land", "land", -33.873, 151.207, true},
		{"Sydney Harbour is not land", "land", -33.858, 151.245, false},
		{"Sydney Heads is not land", "land", -33.8282, 151.2912, false},
		{"Venice is land", "land", 45.439, 12.333, true},
		{"Venice Lagoon is not land", "land", 45.38, 12.3, false},
		{"Chicago is land", "land", 41.88, -87.65, true},
		{"Lake Michigan is not land", "land", 41.9, -87.55, false},
		{"Isle Royale is land", "land", 48, -88.85, true},
		{"no coarse lake covers Lake Michigan", "lake", 43.5, -87, false},
		{"Lake Geneva is drawn", "lake", 46.45, 6.55, true},
	})
}
