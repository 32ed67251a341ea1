package coastlinedata

import (
	"bytes"
	"compress/gzip"
	"fmt"
	"log/slog"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/database/databasetest"
)

var discardLogger = slog.New(slog.DiscardHandler)

// createContent returns a small data file. The tests of package coastline import the whole shoreline.
func createContent(t *testing.T, pool *pgxpool.Pool, lineCount int) []byte {
	t.Helper()
	connection, err := pool.Acquire(t.Context())
	require.NoError(t, err)
	defer connection.Release()

	var content bytes.Buffer
	writer := gzip.NewWriter(&content)
	_, err = connection.Conn().PgConn().CopyTo(t.Context(), writer, fmt.Sprintf(`
		COPY (SELECT ST_AsTWKB('MULTILINESTRING((0 0, 1 1))'::geometry) FROM generate_series(1, %d))
		TO STDOUT WITH (FORMAT binary)`, lineCount))
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return content.Bytes()
}

func countLines(t *testing.T, pool *pgxpool.Pool) (lineCount int) {
	t.Helper()
	require.NoError(t, pool.QueryRow(t.Context(), "SELECT count(*) FROM shoreline").Scan(&lineCount))
	return lineCount
}

func TestImportSkipsUnchangedContent(t *testing.T) {
	pool := databasetest.NewPool(t)
	require.NoError(t, ImportContent(t.Context(), pool, createContent(t, pool, 3), discardLogger))
	_, err := pool.Exec(t.Context(), "DELETE FROM shoreline")
	require.NoError(t, err)

	require.NoError(t, ImportContent(t.Context(), pool, createContent(t, pool, 3), discardLogger))

	assert.Zero(t, countLines(t, pool))
}

func TestImportReplacesTheRowsOfChangedContent(t *testing.T) {
	pool := databasetest.NewPool(t)
	require.NoError(t, ImportContent(t.Context(), pool, createContent(t, pool, 3), discardLogger))

	require.NoError(t, ImportContent(t.Context(), pool, createContent(t, pool, 6), discardLogger))

	assert.Equal(t, 6, countLines(t, pool))
}

func TestFailedImportKeepsThePreviousRows(t *testing.T) {
	pool := databasetest.NewPool(t)
	require.NoError(t, ImportContent(t.Context(), pool, createContent(t, pool, 3), discardLogger))
	content := createContent(t, pool, 6)

	require.Error(t, ImportContent(t.Context(), pool, content[:len(content)/2], discardLogger))

	assert.Equal(t, 3, countLines(t, pool))
}

func TestConcurrentImportsLoadOnce(t *testing.T) {
	pool := databasetest.NewPool(t)
	content := createContent(t, pool, 3)

	var waitGroup sync.WaitGroup
	for range 3 {
		waitGroup.Go(func() { assert.NoError(t, ImportContent(t.Context(), pool, content, discardLogger)) })
	}
	waitGroup.Wait()

	assert.Equal(t, 3, countLines(t, pool))
}
