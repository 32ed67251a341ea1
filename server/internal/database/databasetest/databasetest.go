// Package databasetest gives each test its own migrated database on the PostgreSQL server at TEST_DATABASE_URL.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"offing/server/internal/database"
)

var serverURL = cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres://localhost:5432/postgres")

// NewPool returns a pool on a new migrated database, which is dropped when the test ends.
func NewPool(tb testing.TB) *pgxpool.Pool {
	tb.Helper()
	return OpenPool(tb, NewURL(tb))
}

// OpenPool returns a pool that is closed when the test ends.
func OpenPool(tb testing.TB, databaseURL string) *pgxpool.Pool {
	tb.Helper()
	pool, err := database.Open(context.Background(), databaseURL)
	require.NoError(tb, err)
	tb.Cleanup(pool.Close)
	return pool
}

// NewURL returns the URL of a new migrated database, which is dropped when the test ends.
func NewURL(tb testing.TB) string {
	tb.Helper()
	template, err := getTemplate()
	require.NoError(tb, err, "the tests need PostgreSQL with PostGIS at TEST_DATABASE_URL")
	return copyDatabase(tb, template.name)
}

// NewEmptyURL is NewURL without PostGIS and the migrations.
func NewEmptyURL(tb testing.TB) string {
	tb.Helper()
	return copyDatabase(tb, "template0")
}

func copyDatabase(tb testing.TB, templateName string) string {
	tb.Helper()
	name := "offing_test_" + strings.ToLower(rand.Text())
	require.NoError(tb, executeOnServer(fmt.Sprintf("CREATE DATABASE %s TEMPLATE %s", name, templateName)))
	tb.Cleanup(func() {
		require.NoError(tb, executeOnServer(fmt.Sprintf("DROP DATABASE %s WITH (FORCE)", name)))
	})
	databaseURL, err := buildDatabaseURL(name)
	require.NoError(tb, err)
	return databaseURL
}

func executeOnServer(statement string) error {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, serverURL)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}

func buildDatabaseURL(name string) (string, error) {
	parsedURL, err := url.Parse(serverURL)
	if err != nil {
		return "", fmt.Errorf("parse TEST_DATABASE_URL: %w", err)
	}
	parsedURL.Path = "/" + name
	return parsedURL.String(), nil
}
