package coastlinedata

import (
	"log/slog"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/database/databasetest"
)

var (
	discardLogger = slog.New(slog.DiscardHandler)
	// smallFile keeps these tests quick. The tests of package coastline import the whole shoreline.
	smallFile = dataFile{
		name:        "sample",
		content:     estuaries,
		columns:     "twkb bytea",
		selectLines: "SELECT ST_Boundary(ST_GeomFromTWKB(twkb)) AS line FROM staging LIMIT 3",
	}
)

func countLines(t *testing.T, pool *pgxpool.Pool) (lineCount int) {
	t.Helper()
	require.NoError(t, pool.QueryRow(t.Context(), "SELECT count(*) FROM shoreline").Scan(&lineCount))
	return lineCount
}

func TestImportSkipsUnchangedFiles(t *testing.T) {
	pool := databasetest.NewPool(t)
	require.NoError(t, importFiles(t.Context(), pool, []dataFile{smallFile}, discardLogger))
	_, err := pool.Exec(t.Context(), "DELETE FROM shoreline")
	require.NoError(t, err)

	require.NoError(t, importFiles(t.Context(), pool, []dataFile{smallFile}, discardLogger))

	assert.Zero(t, countLines(t, pool))
}

func TestImportReplacesTheRowsOfChangedFiles(t *testing.T) {
	pool := databasetest.NewPool(t)
	require.NoError(t, importFiles(t.Context(), pool, []dataFile{smallFile}, discardLogger))

	require.NoError(t, importFiles(t.Context(), pool, []dataFile{smallFile, smallFile}, discardLogger))

	assert.Equal(t, 6, countLines(t, pool))
}

func TestFailedImportKeepsThePreviousRows(t *testing.T) {
	pool := databasetest.NewPool(t)
	require.NoError(t, importFiles(t.Context(), pool, []dataFile{smallFile}, discardLogger))
	truncatedFile := smallFile
	truncatedFile.content = estuaries[:len(estuaries)/2]

	require.Error(t, importFiles(t.Context(), pool, []dataFile{smallFile, smallFile, truncatedFile}, discardLogger))

	assert.Equal(t, 3, countLines(t, pool))
}

func TestConcurrentImportsLoadOnce(t *testing.T) {
	pool := databasetest.NewPool(t)

	var waitGroup sync.WaitGroup
	for range 3 {
		waitGroup.Go(func() { assert.NoError(t, importFiles(t.Context(), pool, []dataFile{smallFile}, discardLogger)) })
	}
	waitGroup.Wait()

	assert.Equal(t, 3, countLines(t, pool))
}
