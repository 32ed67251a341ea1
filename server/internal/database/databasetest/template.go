package databasetest

import (
	"context"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"sync"

	"github.com/jackc/pgx/v5"

	"offing/server/internal/database"
	"offing/server/migrations"
)

const templatePrefix = "offing_template_"

// templateDatabase is a migrated database that tests copy, since installing PostGIS takes about a second.
// It is named after the migrations' checksum, and remains as a cache until a run with other migrations drops it.
type templateDatabase struct {
	name string
	// lockConnection holds a shared advisory lock until the process exits, which marks the template as in use.
	lockConnection *pgx.Conn
}

var getTemplate = sync.OnceValues(func() (template templateDatabase, err error) {
	ctx := context.Background()
	if template.name, err = computeTemplateName(); err != nil {
		return template, err
	}
	if template.lockConnection, err = pgx.Connect(ctx, serverURL); err != nil {
		return template, err
	}
	return template, template.acquire(ctx)
})

func computeTemplateName() (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.up.sql")
	if err != nil {
		return "", err
	}
	checksum := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return "", err
		}
		checksum.Write(content)
	}
	return fmt.Sprintf("%s%x", templatePrefix, checksum.Sum(nil)[:8]), nil
}

func (template templateDatabase) acquire(ctx context.Context) error {
	// Test packages run as parallel processes, so setup is serialised on the server.
	setupConnection, err := pgx.Connect(ctx, serverURL)
	if err != nil {
		return err
	}
	defer func() { _ = setupConnection.Close(ctx) }()
	if _, err := setupConnection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", templatePrefix); err != nil {
		return err
	}
	if _, err := template.lockConnection.Exec(ctx, "SELECT pg_advisory_lock_shared(hashtext($1))", template.name); err != nil {
		return err
	}
	if err := dropUnusedTemplates(ctx, setupConnection); err != nil {
		return err
	}
	var exists bool
	err = setupConnection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", template.name).Scan(&exists)
	if err != nil || exists {
		return err
	}
	return createTemplate(ctx, template.name)
}

func dropUnusedTemplates(ctx context.Context, connection *pgx.Conn) error {
	rows, _ := connection.Query(ctx, `
		SELECT datname FROM pg_database
		WHERE starts_with(datname, $1) AND pg_try_advisory_xact_lock(hashtext(datname))`, templatePrefix)
	names, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return err
	}
	for _, name := range names {
		if _, err := connection.Exec(ctx, "DROP DATABASE "+pgx.Identifier{name}.Sanitize()); err != nil {
			return err
		}
	}
	return nil
}

// createTemplate migrates under a temporary name, so an interrupted run leaves no incomplete template.
func createTemplate(ctx context.Context, name string) error {
	temporaryName := name + "_incomplete"
	if err := executeOnServer("CREATE DATABASE " + temporaryName); err != nil {
		return err
	}
	databaseURL, err := buildDatabaseURL(temporaryName)
	if err != nil {
		return err
	}
	pool, err := database.Open(ctx, databaseURL)
	if err != nil {
		return err
	}
	err = database.Migrate(ctx, pool)
	pool.Close()
	if err != nil {
		return err
	}
	return executeOnServer(fmt.Sprintf("ALTER DATABASE %s RENAME TO %s", temporaryName, name))
}
