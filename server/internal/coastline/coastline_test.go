package coastline_test

import (
	"encoding/csv"
	"log/slog"
	"os"
	"path/filepath"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/coastline"
	"offing/server/internal/coastline/coastlinedata"
	"offing/server/internal/database/databasetest"
)

type point struct {
	Lat, Lon float64
}

func checkPoint(t *testing.T, pool *pgxpool.Pool, position point) bool {
	t.Helper()
	isAtShore, err := coastline.IsAtShore(t.Context(), pool, position.Lat, position.Lon)
	require.NoError(t, err)
	return isAtShore
}

func TestIsAtShoreMeasuresToTheNearestSegment(t *testing.T) {
	pool := databasetest.NewPool(t)
	_, err := pool.Exec(t.Context(), `INSERT INTO shoreline VALUES
		('MULTILINESTRING((10 59, 10 59, 10 61))'), ('MULTILINESTRING((179.999 -17, 179.999 -16))')`)
	require.NoError(t, err)

	for name, testCase := range map[string]struct {
		position point
		expected bool
	}{
		"295 m east at 60° N":           {point{60, 10.0053}, true},
		"295 m west at 60° N":           {point{60, 9.9947}, true},
		"306 m east at 60° N":           {point{60, 10.0055}, false},
		"289 m beyond the end":          {point{61.0026, 10}, true},
		"311 m beyond the end":          {point{61.0028, 10}, false},
		"213 m across the antimeridian": {point{-16.5, -179.999}, true},
		"427 m across the antimeridian": {point{-16.5, -179.997}, false},
	} {
		assert.Equal(t, testCase.expected, checkPoint(t, pool, testCase.position), name)
	}
}

// The subtests share one import, which takes about 10 seconds.
func TestWorldShoreline(t *testing.T) {
	pool := databasetest.NewPool(t)
	require.NoError(t, coastlinedata.Import(t.Context(), pool, slog.New(slog.DiscardHandler)))

	t.Run("accepts beaches and harbours", func(t *testing.T) {
		for name, position := range map[string]point{
			"Santa Cruz": {36.9515, -122.0262}, "Bondi": {-33.8915, 151.2767}, "Sydney Opera House": {-33.8568, 151.2153},
			"Venice": {45.4332, 12.34}, "Annapolis": {38.977, -76.485}, "Sydney's South Head": {-33.8365, 151.2815},
			"Maasvlakte, on reclaimed land": {51.96, 3.965},
		} {
			assert.True(t, checkPoint(t, pool, position), name)
		}
	})

	t.Run("accepts a beach on each Great Lake", func(t *testing.T) {
		for name, position := range map[string]point{
			"Marquette": {46.5495, -87.379}, "Chicago": {41.9146, -87.6245}, "Kincardine": {44.1765, -81.642},
			"Cleveland": {41.489, -81.74}, "Rochester": {43.2595, -77.606},
		} {
			assert.True(t, checkPoint(t, pool, position), name)
		}
	})

	t.Run("refuses the middle of a harbour mouth", func(t *testing.T) {
		for name, position := range map[string]point{"Sydney Heads": {-33.8282, 151.2912}, "Annapolis": {38.962, -76.457}} {
			assert.False(t, checkPoint(t, pool, position), name)
		}
	})

	t.Run("refuses other lakes", func(t *testing.T) {
		for name, position := range map[string]point{"Lake Geneva": {46.506, 6.627}, "Lake Champlain": {44.477, -73.221}} {
			assert.False(t, checkPoint(t, pool, position), name)
		}
	})

	t.Run("refuses land, open sea and the data's seams", func(t *testing.T) {
		for name, position := range map[string]point{
			"Paris": {48.8534, 2.3488}, "Pacific": {30, -140}, "antimeridian in Chukotka": {67, 180},
			"North Pole": {90, 0}, "South Pole": {-90, 0},
		} {
			assert.False(t, checkPoint(t, pool, position), name)
		}
	})

	t.Run("agrees with the distance that PostGIS measures", func(t *testing.T) {
		// The points lie up to 600 m from vertices all over the world.
		rows, _ := pool.Query(t.Context(), `
			WITH points AS (
				SELECT ST_Project(ST_PointN(ST_GeometryN(line::geometry, 1), 2)::geography, number % 600, number) AS position
				FROM (SELECT line, row_number() OVER () AS number FROM shoreline) AS numbered WHERE number % 97 = 0)
			SELECT ST_Y(position::geometry), ST_X(position::geometry),
				EXISTS (SELECT FROM shoreline WHERE ST_DWithin(line, position, 298, false)),
				EXISTS (SELECT FROM shoreline WHERE ST_DWithin(line, position, 302, false))
			FROM points`)
		samples, err := pgx.CollectRows(rows, pgx.RowToStructByPos[struct {
			Lat, Lon                 float64
			IsWithin298, IsWithin302 bool
		}])
		require.NoError(t, err)
		require.Greater(t, len(samples), 200)

		for _, sample := range samples {
			if sample.IsWithin298 == sample.IsWithin302 {
				assert.Equal(t, sample.IsWithin298, checkPoint(t, pool, point{sample.Lat, sample.Lon}), "%+v", sample)
			}
		}
	})

	t.Run("accepts 86 percent of the reference shore points", func(t *testing.T) {
		assert.GreaterOrEqual(t, measureAcceptedShare(t, pool, "shore_*.csv"), 0.86)
	})

	t.Run("accepts no inland or offshore reference point", func(t *testing.T) {
		assert.Zero(t, measureAcceptedShare(t, pool, "inland.csv"))
		assert.Zero(t, measureAcceptedShare(t, pool, "offshore.csv"))
	})
}

// measureAcceptedShare reads CSV files with a header and the columns name, lat and lon.
func measureAcceptedShare(t *testing.T, pool *pgxpool.Pool, filePattern string) float64 {
	t.Helper()
	fixturesDirectory := os.Getenv("NOAA_FIXTURES_DIRECTORY")
	if fixturesDirectory == "" {
		t.Skip("NOAA_FIXTURES_DIRECTORY is not set")
	}
	paths, err := filepath.Glob(filepath.Join(fixturesDirectory, "..", "geodata", "points", filePattern))
	require.NoError(t, err)
	require.NotEmpty(t, paths)

	var acceptedCount, pointCount int
	for _, path := range paths {
		for _, position := range readPoints(t, path) {
			pointCount++
			if checkPoint(t, pool, position) {
				acceptedCount++
			}
		}
	}
	t.Logf("%s: %d of %d points accepted", filePattern, acceptedCount, pointCount)
	return float64(acceptedCount) / float64(pointCount)
}

func readPoints(t *testing.T, path string) (points []point) {
	t.Helper()
	file, err := os.Open(path)
	require.NoError(t, err)
	defer file.Close()
	records, err := csv.NewReader(file).ReadAll()
	require.NoError(t, err)
	for _, record := range records[1:] {
		lat, err := strconv.ParseFloat(record[1], 64)
		require.NoError(t, err)
		lon, err := strconv.ParseFloat(record[2], 64)
		require.NoError(t, err)
		points = append(points, point{lat, lon})
	}
	return points
}
