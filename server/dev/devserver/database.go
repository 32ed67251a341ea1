package devserver

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"offing/server/internal/database"
)

const (
	missingDatabaseCode = "3D000"
	maintenanceDatabase = "postgres"
)

// openDatabase creates the database when it is missing, and migrates it.
func openDatabase(ctx context.Context, databaseURL string, isFresh bool) (*pgxpool.Pool, error) {
	pool, err := database.Open(ctx, databaseURL)
	if err != nil {
		return nil, err
	}
	if err := prepareDatabase(ctx, pool, isFresh); err != nil {
		pool.Close()
		return nil, err
	}
	return pool, nil
}

func prepareDatabase(ctx context.Context, pool *pgxpool.Pool, isFresh bool) error {
	connection := pool.Config().ConnConfig
	name := pgx.Identifier{connection.Database}.Sanitize()
	if isFresh {
		if err := executeMaintenance(ctx, connection, "DROP DATABASE IF EXISTS "+name+" WITH (FORCE)"); err != nil {
			return describeDatabaseError(connection, err)
		}
	}
	err := pool.Ping(ctx)
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok && serverError.Code == missingDatabaseCode {
		err = executeMaintenance(ctx, connection, "CREATE DATABASE "+name)
	}
	if err != nil {
		return describeDatabaseError(connection, err)
	}

	err = database.Migrate(ctx, pool)
	if _, isDirty := errors.AsType[migrate.ErrDirty](err); isDirty {
		return fmt.Errorf("%w (the -fresh flag recreates the database)", err)
	}
	return err
}

func executeMaintenance(ctx context.Context, connection *pgx.ConnConfig, statement string) error {
	maintenance := connection.Copy()
	maintenance.Database = maintenanceDatabase
	conn, err := pgx.ConnectConfig(ctx, maintenance)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	_, err = conn.Exec(ctx, statement)
	return err
}

// describeDatabaseError returns one line, where pgx lists every address that it tried.
func describeDatabaseError(connection *pgx.ConnConfig, err error) error {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return fmt.Errorf("PostgreSQL at %s:%d refused: %s; check DATABASE_URL", connection.Host, connection.Port, serverError.Message)
	}
	return fmt.Errorf("PostgreSQL is not reachable at %s:%d: install and start it, or set DATABASE_URL", connection.Host, connection.Port)
}

// A database records the mode that its rows came from. advancedClockOrigin equals no mode, so a
// start after an advanced clock discards the rows like a change of mode.
const advancedClockOrigin = "advanced clock"

// replaceDataOrigin stores origin and returns the previous one, which is empty for a new database.
func replaceDataOrigin(ctx context.Context, pool *pgxpool.Pool, origin string) (previous string, err error) {
	if _, err := pool.Exec(ctx, "CREATE TABLE IF NOT EXISTS development_data_origin (origin text NOT NULL)"); err != nil {
		return "", fmt.Errorf("create data origin table: %w", err)
	}
	err = pool.QueryRow(ctx, `
		WITH deleted AS (DELETE FROM development_data_origin RETURNING origin),
			inserted AS (INSERT INTO development_data_origin VALUES ($1))
		SELECT coalesce(max(origin), '') FROM deleted`, origin).Scan(&previous)
	if err != nil {
		return "", fmt.Errorf("replace data origin: %w", err)
	}
	return previous, nil
}
