package database_test

import (
	"io/fs"
	"slices"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/database"
	"offing/server/internal/database/databasetest"
	"offing/server/migrations"
)

func executeSQL(t *testing.T, pool *pgxpool.Pool, statements string) {
	t.Helper()
	_, err := pool.Exec(t.Context(), statements)
	require.NoError(t, err)
}

// openPoolWithSetting returns another pool on the same database, whose sessions have a run-time setting.
func openPoolWithSetting(t *testing.T, pool *pgxpool.Pool, name, value string) *pgxpool.Pool {
	t.Helper()
	poolConfig := pool.Config()
	poolConfig.ConnConfig.RuntimeParams[name] = value
	opened, err := pgxpool.NewWithConfig(t.Context(), poolConfig)
	require.NoError(t, err)
	t.Cleanup(opened.Close)
	return opened
}

func TestMigrateAcceptsAnUpToDateDatabase(t *testing.T) {
	require.NoError(t, database.Migrate(t.Context(), databasetest.NewPool(t)))
}

func TestMigrateNamesAMissingPostGIS(t *testing.T) {
	pool := databasetest.OpenPool(t, databasetest.NewEmptyURL(t))
	// This view hides the catalog's, which lists PostGIS on any server that runs the tests.
	executeSQL(t, pool, "CREATE VIEW public.pg_available_extensions AS SELECT 'plpgsql' AS name")

	err := database.Migrate(t.Context(), openPoolWithSetting(t, pool, "search_path", "public, pg_catalog"))

	require.ErrorIs(t, err, database.ErrPostGISMissing)
}

func TestMigrateCanBeRepeatedAfterPostGISWasRefused(t *testing.T) {
	pool := databasetest.OpenPool(t, databasetest.NewEmptyURL(t))
	executeSQL(t, pool, "GRANT CREATE ON SCHEMA public TO pg_monitor")
	unprivilegedPool := openPoolWithSetting(t, pool, "role", "pg_monitor")
	require.ErrorContains(t, database.Migrate(t.Context(), unprivilegedPool), "permission denied")

	executeSQL(t, pool, "CREATE EXTENSION postgis")

	require.NoError(t, database.Migrate(t.Context(), unprivilegedPool))
}

func TestDownMigrationsDropEveryTable(t *testing.T) {
	pool := databasetest.NewPool(t)
	fileNames, err := fs.Glob(migrations.Files, "*.down.sql")
	require.NoError(t, err)

	for _, fileName := range slices.Backward(fileNames) {
		statements, err := migrations.Files.ReadFile(fileName)
		require.NoError(t, err)
		executeSQL(t, pool, string(statements))
	}

	rows, _ := pool.Query(t.Context(), "SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
	actual, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	assert.ElementsMatch(t, []string{"schema_migrations", "spatial_ref_sys"}, actual)
}

func TestParameterLoggingIsDisabledForNewSessions(t *testing.T) {
	pool := databasetest.NewPool(t)

	require.NoError(t, database.DisableParameterLogging(t.Context(), pool))

	pool.Reset()
	var actual string
	require.NoError(t, pool.QueryRow(t.Context(), "SHOW log_parameter_max_length").Scan(&actual))
	assert.Equal(t, "0", actual)
}
