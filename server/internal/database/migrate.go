package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"offing/server/migrations"
)

// ErrPostGISMissing means that the extension's files are not installed on the database server.
var ErrPostGISMissing = errors.New("PostGIS is missing from the PostgreSQL server: install it and try again")

// Migrate enables PostGIS and applies the pending migrations. Advisory locks serialize concurrent callers.
func Migrate(ctx context.Context, pool *pgxpool.Pool) (err error) {
	if err := enablePostGIS(ctx, pool); err != nil {
		return err
	}
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(pool), &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	// The driver holds a pooled connection, and pool.Close blocks until it is released.
	defer func() { err = errors.Join(err, driver.Close()) }()

	migrator, err := migrate.NewWithInstance("iofs", source, "pgx", driver)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// enablePostGIS is not a migration, because golang-migrate refuses to run again after one has failed, and this
// fails until an operator installs the extension or grants the right to create it.
func enablePostGIS(ctx context.Context, pool *pgxpool.Pool) error {
	var isAvailable bool
	err := pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_available_extensions WHERE name = 'postgis')").Scan(&isAvailable)
	if err != nil {
		return fmt.Errorf("list extensions: %w", err)
	}
	if !isAvailable {
		return ErrPostGISMissing
	}
	// The two statements share a transaction.
	if _, err := pool.Exec(ctx, "SELECT pg_advisory_xact_lock(hashtext('postgis')); CREATE EXTENSION IF NOT EXISTS postgis"); err != nil {
		return fmt.Errorf("enable PostGIS: %w", err)
	}
	return nil
}

// DisableParameterLogging keeps query parameters out of PostgreSQL's statement and slow-query logs. Unless that is
// the case already, it needs the privilege to set log_parameter_max_length.
func DisableParameterLogging(ctx context.Context, pool *pgxpool.Pool) error {
	var databaseName, maxLength string
	err := pool.QueryRow(ctx, "SELECT current_database(), current_setting('log_parameter_max_length')").Scan(&databaseName, &maxLength)
	if err == nil && maxLength != "0" {
		_, err = pool.Exec(ctx, "ALTER DATABASE "+pgx.Identifier{databaseName}.Sanitize()+" SET log_parameter_max_length = 0")
	}
	if err != nil {
		return fmt.Errorf("set log_parameter_max_length to 0: %w", err)
	}
	return nil
}
