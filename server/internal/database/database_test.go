package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"offing/server/internal/database"
	"offing/server/internal/database/databasetest"
)

func TestMigrateAcceptsAnUpToDateDatabase(t *testing.T) {
	require.NoError(t, database.Migrate(databasetest.NewPool(t)))
}

func TestOpenDoesNotConnect(t *testing.T) {
	pool, err := database.Open(t.Context(), databasetest.NewURL(t))
	require.NoError(t, err)
	defer pool.Close()

	require.Zero(t, pool.Stat().NewConnsCount())
}

func TestOpenOmitsThePasswordFromAParseError(t *testing.T) {
	_, err := database.Open(t.Context(), "postgres://offing:secret-password@localhost:not-a-port/offing")

	require.Error(t, err)
	require.NotContains(t, err.Error(), "secret-password")
}
