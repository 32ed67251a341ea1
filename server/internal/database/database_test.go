package database_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"offing/server/internal/database"
	"offing/server/internal/database/databasetest"
)

func TestOpenDoesNotConnect(t *testing.T) {
	require.Zero(t, databasetest.NewPool(t).Stat().NewConnsCount())
}

func TestTimesAreScannedInUTC(t *testing.T) {
	var actual time.Time

	require.NoError(t, databasetest.NewPool(t).QueryRow(t.Context(), "SELECT now()").Scan(&actual))

	require.Same(t, time.UTC, actual.Location())
}

func TestOpenOmitsThePasswordFromAParseError(t *testing.T) {
	_, err := database.Open(t.Context(), "postgres://offing:secret-password@localhost:not-a-port/offing")

	require.Error(t, err)
	require.NotContains(t, err.Error(), "secret-password")
}
