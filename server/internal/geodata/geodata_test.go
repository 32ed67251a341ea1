package geodata

import (
	"log/slog"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/coastline"
	"offing/server/internal/coastline/coastlinedata"
	"offing/server/internal/database/databasetest"
)

var discardLogger = slog.New(slog.DiscardHandler)

// The description column of each file in testdata explains its shapes.
var testSources = Sources{
	OSMLand:          "testdata/osm_land.csv",
	OSMLakes:         "testdata/osm_lakes.csv",
	OSMRivers:        "testdata/osm_rivers.csv",
	GSHHGLand:        "testdata/gshhg_land.csv",
	GSHHGLakes:       "testdata/gshhg_lakes.csv",
	GSHHGLakeIslands: "testdata/gshhg_lake_islands.csv",
	Lakes:            "testdata/lakes.csv",
	Borders:          "testdata/borders.csv",
	Countries:        "testdata/countries.csv",
	MarineAreas:      "testdata/marine_areas.csv",
	Places:           "testdata/places.txt",
}

func requireGDAL(t *testing.T) {
	t.Helper()
	if _, err := exec.LookPath("ogr2ogr"); err != nil {
		t.Skip("ogr2ogr is not on PATH; install GDAL (gdal-bin) to run this test")
	}
}

func buildFrom(t *testing.T, sources Sources) (Output, error) {
	t.Helper()
	requireGDAL(t)
	return Build(t.Context(), databasetest.NewURL(t), sources, discardLogger)
}

func buildTestOutput(t *testing.T) Output {
	t.Helper()
	output, err := buildFrom(t, testSources)
	require.NoError(t, err)
	return output
}

func TestBuildShoreline(t *testing.T) {
	content := buildTestOutput(t).Shoreline
	pool := databasetest.NewPool(t)
	require.NoError(t, coastlinedata.ImportContent(t.Context(), pool, content, discardLogger))

	testCases := []struct {
		name     string
		lat, lon float64
		expected bool
	}{
		{"open coast is shore", 10, 10.5, true},
		{"interior is not shore", 10.8, 10.5, false},
		{"harbour side is shore", 10.49, 10.95, true},
		{"harbour head is shore", 10.5, 10.9, true},
		{"harbour mouth is not shore", 10.5, 11, false},
		{"coast beside the mouth keeps its OpenStreetMap position", 10.53, 11.002, true},
		{"river above the harbour is not shore", 10.505, 10.8, false},
		{"reclaimed land keeps its coast", 10.545, 10, true},
		{"former coast behind reclaimed land is not shore", 10.545, 10.05, false},
		{"port with confirmed docks keeps its outer coast", 12.05, 12.15, true},
		{"headland that GSHHG lacks keeps its coast", 14.49, 15, true},
		{"mouth beside that headland is not shore", 14.51, 15, false},
		{"antimeridian on land is not shore", -16.5, 180, false},
		{"coast at the antimeridian is shore", -17, 180, true},
		{"Great Lake edge is shore", 43.5, -87.5, true},
		{"Great Lake island is shore", 43.7, -86.8, true},
		{"1.2 km landward of a Great Lake edge is shore", 43.5, -87.515, true},
		{"2 km landward of a Great Lake edge is not shore", 43.5, -87.525, false},
		{"Great Lake centre is not shore", 43.5, -87, false},
		{"another lake is not shore", 43.5, -88.4, false},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			actual, err := coastline.IsAtShore(t.Context(), pool, testCase.lat, testCase.lon)
			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
		})
	}

	t.Run("a ring split into sections keeps its length", func(t *testing.T) {
		var actualDegrees float64
		require.NoError(t, pool.QueryRow(t.Context(), `
			SELECT sum(ST_Length(line::geometry)) FROM shoreline WHERE ST_XMin(line::geometry) BETWEEN 39 AND 61`,
		).Scan(&actualDegrees))
		assert.InDelta(t, 40, actualDegrees, 0.001)
	})
}

func TestBuildIsDeterministic(t *testing.T) {
	first, second := buildTestOutput(t), buildTestOutput(t)

	assert.Equal(t, first, second)
}

func TestBuildNamesAnUnreadableSource(t *testing.T) {
	sources := testSources
	sources.Borders = "testdata/missing.shp"

	_, err := buildFrom(t, sources)

	assert.ErrorContains(t, err, "import testdata/missing.shp")
}

func TestBuildRefusesProjectedCoordinates(t *testing.T) {
	sources := testSources
	sources.OSMLand = "testdata/projected_land.csv"

	_, err := buildFrom(t, sources)

	assert.ErrorContains(t, err, "coordinates_are_longitude_and_latitude")
}
