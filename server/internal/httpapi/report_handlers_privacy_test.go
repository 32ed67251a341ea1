package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/report"
	"offing/server/internal/report/reporttest"
)

// queryRecorder holds everything that PostgreSQL could write to its own log.
type queryRecorder struct {
	strings.Builder
}

func (recorder *queryRecorder) TraceQueryStart(ctx context.Context, _ *pgx.Conn, query pgx.TraceQueryStartData) context.Context {
	fmt.Fprintln(recorder, query.SQL, query.Args)
	return ctx
}

func (*queryRecorder) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}

// dumpTables uses JSON because it spells out a geometry's coordinates.
func dumpTables(t *testing.T, pool *pgxpool.Pool) string {
	t.Helper()
	rows, _ := pool.Query(t.Context(), "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'spatial_ref_sys'")
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	var dump strings.Builder
	for _, table := range tables {
		var content string
		require.NoError(t, pool.QueryRow(t.Context(), "SELECT coalesce(json_agg(entry)::text, '') FROM "+table+" entry").Scan(&content))
		dump.WriteString(content)
	}
	return dump.String()
}

func TestFixAndDeviceKeyReachNoQueryTableLogOrResponse(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	var queries queryRecorder
	poolConfig := fixture.Pool.Config()
	poolConfig.ConnConfig.Tracer = &queries
	pool, err := pgxpool.NewWithConfig(t.Context(), poolConfig)
	require.NoError(t, err)
	defer pool.Close()
	client := newTestClient(t, Dependencies{
		Logger: fixture.Logger, Now: fixture.Now,
		Reports: fixture.NewService(pool), ReportAddressLimit: report.NewAddressLimit(testAddressLimit),
	})

	const deviceKey = "a-distinctive-device-key-of-32-characters"
	var responses strings.Builder
	post := func(fix report.Position, size string, expectedStatus int) {
		body := newReportBody(fix)
		body["deviceKey"], body["size"] = deviceKey, size
		response := client.Post("/reports", body)
		require.Equal(t, expectedStatus, response.Status)
		fmt.Fprintln(&responses, response.Header, string(response.Body))
	}
	post(reporttest.Beach, "head", http.StatusCreated)
	post(reporttest.Beach, "head", http.StatusTooManyRequests)
	post(reporttest.Beach, "huge", http.StatusBadRequest)
	post(reporttest.Inland, "head", http.StatusUnprocessableEntity)
	responses.Write(client.Get(beachReportsURL).Body)
	_, err = fixture.Pool.Exec(t.Context(), "DROP TABLE shoreline")
	require.NoError(t, err)
	post(reporttest.Beach, "head", http.StatusInternalServerError)

	for name, text := range map[string]string{
		"queries": queries.String(), "tables": dumpTables(t, fixture.Pool), "log": fixture.Log.String(), "responses": responses.String(),
	} {
		require.NotEmpty(t, text, name)
		assert.NotContains(t, text, deviceKey, name)
		for _, degrees := range []float64{reporttest.Beach.Lat, reporttest.Beach.Lon, reporttest.Inland.Lon} {
			assert.NotContains(t, text, strconv.FormatFloat(degrees, 'f', -1, 64), name)
		}
	}
}
