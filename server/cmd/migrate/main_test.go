package main

import (
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/coastline"
	"offing/server/internal/database/databasetest"
)

func TestEmptyDatabaseIsReadyAfterRepeatedRuns(t *testing.T) {
	databaseURL := databasetest.NewEmptyURL(t)
	t.Setenv("DATABASE_URL", databaseURL)

	for range 2 {
		require.NoError(t, run(t.Context(), slog.New(slog.NewTextHandler(t.Output(), nil))))
	}

	const bondiLat, bondiLon = -33.8915, 151.2770
	isAtShore, err := coastline.IsAtShore(t.Context(), databasetest.OpenPool(t, databaseURL), bondiLat, bondiLon)
	require.NoError(t, err)
	assert.True(t, isAtShore)
}
