package systemtest

import (
	"fmt"
	"log/slog"
	"math"
	"math/rand/v2"
	"os"
	"runtime"
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"offing/server/internal/grib/gribtest"
	"offing/server/internal/report"
	"offing/server/internal/waveingest"
	"offing/server/internal/wavemodel"
	"offing/server/internal/wavemodel/wavemodeltest"
)

const seededDeleteToken = "benchmark-delete-token-of-32-chars"

// seedForecast publishes the real global step as each step of the older cycle's forecast.
// Decoding it once saves the minutes that a worker would need.
func seedForecast(b *testing.B, gridDirectory string, horizonHours int) {
	b.Helper()
	step := wavemodel.StepID{CycleTime: olderCycleTime, ValidTime: olderCycleTime}
	content := slices.Concat(gribtest.Restamp(gribtest.ReadFixture(b, gribtest.GlobalFixture), olderCycleTime, 0)...)
	waves, err := waveingest.DecodeLayer(b.Context(), content, step, wavemodel.WaveLayer, runtime.GOMAXPROCS(0))
	require.NoError(b, err)

	for hour := range horizonHours + 1 {
		waves.Step.ValidTime = startTime.Truncate(time.Hour).Add(time.Duration(hour) * time.Hour)
		if hour > 48 && waves.Step.ValidTime.Hour()%3 != 0 {
			continue
		}
		wavemodeltest.PublishLayer(b, gridDirectory, waves)
		wavemodeltest.PublishLayer(b, gridDirectory, wavemodel.LayerData{
			Step: waves.Step, Layer: wavemodel.GustLayer, Geometry: waves.Geometry, Planes: waves.Planes[wavemodel.WindSpeed:][:1],
		})
		// After the first hours, each step moves one cell westward. The values at a point then vary,
		// and compress no better than a real forecast's.
		for index := 0; hour >= 2 && index < len(waves.Planes); index++ {
			waves.Planes[index] = slices.Concat(waves.Planes[index][1:], waves.Planes[index][:1])
		}
	}
}

func runSeedScript(b *testing.B, databaseURL, name string, count int) {
	b.Helper()
	script, err := os.ReadFile("testdata/" + name)
	require.NoError(b, err)
	executeSQL(b, databaseURL, strings.NewReplacer(":count", strconv.Itoa(count), ":deleteToken", seededDeleteToken).Replace(string(script)))
}

func queryRows[Row any](b *testing.B, pool *pgxpool.Pool, convert pgx.RowToFunc[Row], query string) []Row {
	b.Helper()
	rows, _ := pool.Query(b.Context(), query)
	values, err := pgx.CollectRows(rows, convert)
	require.NoError(b, err)
	return values
}

func listShorePositions(b *testing.B, pool *pgxpool.Pool) []report.Position {
	b.Helper()
	return queryRows(b, pool, pgx.RowToStructByPos[report.Position], `
		SELECT ST_Y(point), ST_X(point) FROM shoreline, ST_StartPoint(ST_GeometryN(line::geometry, 1)) point
		ORDER BY md5(point::text) LIMIT 30000`)
}

func listRandomPositions() []report.Position {
	random := rand.New(rand.NewPCG(1, 2))
	positions := make([]report.Position, 30_000)
	for index := range positions {
		positions[index] = report.Position{Lat: random.Float64()*150 - 75, Lon: random.Float64()*360 - 180}
	}
	return positions
}

// formatCoveredQueries rounds positions as the app does, and keeps those that have model data.
func formatCoveredQueries(b *testing.B, gridDirectory string, positions []report.Position) []string {
	b.Helper()
	store, err := wavemodel.OpenStore(gridDirectory, slog.New(slog.DiscardHandler))
	require.NoError(b, err)
	defer store.Close()
	var queries []string
	for _, position := range positions {
		lat, lon := math.Round(position.Lat*100)/100, math.Round(position.Lon*100)/100
		if _, err := store.ReadCell(lat, lon, startTime); err == nil {
			queries = append(queries, fmt.Sprintf("lat=%.2f&lon=%.2f", lat, lon))
		}
	}
	return queries
}
