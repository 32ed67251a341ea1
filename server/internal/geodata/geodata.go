// Package geodata builds the server's shoreline and the app's basemap from public source files.
// GDAL reads the sources, and the scripts in sql/ process them in temporary PostGIS tables.
package geodata

import (
	"bytes"
	"compress/gzip"
	"context"
	"embed"
	"errors"
	"fmt"
	"log/slog"

	"github.com/jackc/pgx/v5"
)

//go:embed sql/*.sql
var scripts embed.FS

// Output holds the contents of the generated files.
type Output struct {
	// Shoreline is a gzipped PostgreSQL binary COPY stream with one TWKB multilinestring per row.
	Shoreline []byte
	// Basemap is a PMTiles archive of vector tiles.
	Basemap []byte
}

// Build generates both files. It changes nothing in the database, apart from installing PostGIS there.
func Build(ctx context.Context, databaseURL string, sources Sources, logger *slog.Logger) (output Output, err error) {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return output, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	defer func() { err = errors.Join(err, connection.Close(ctx)) }()
	builder := builder{connection: connection, logger: logger}

	if err := builder.runScripts(ctx, "session", "sources"); err != nil {
		return output, err
	}
	if err := builder.importSources(ctx, sources); err != nil {
		return output, err
	}
	if err := builder.runScripts(ctx, "harbour_search", "harbour_outlines", "great_lakes", "land", "shoreline", "labels"); err != nil {
		return output, err
	}
	if output.Shoreline, err = builder.exportShoreline(ctx); err != nil {
		return output, fmt.Errorf("export shoreline: %w", err)
	}
	if output.Basemap, err = builder.exportBasemap(ctx); err != nil {
		return output, fmt.Errorf("export basemap: %w", err)
	}
	return output, nil
}

// builder holds the one connection that owns the temporary tables.
type builder struct {
	connection *pgx.Conn
	logger     *slog.Logger
}

func (builder builder) runScripts(ctx context.Context, names ...string) error {
	for _, name := range names {
		builder.logger.InfoContext(ctx, "running script", "name", name)
		script, err := readScript(name)
		if err != nil {
			return err
		}
		if _, err := builder.connection.Exec(ctx, script); err != nil {
			return fmt.Errorf("run %s.sql: %w", name, err)
		}
	}
	return nil
}

func readScript(name string) (string, error) {
	script, err := scripts.ReadFile("sql/" + name + ".sql")
	return string(script), err
}

func (builder builder) exportShoreline(ctx context.Context) ([]byte, error) {
	var rows bytes.Buffer
	_, err := builder.connection.PgConn().CopyTo(ctx, &rows,
		"COPY (SELECT twkb FROM shoreline_row ORDER BY cell_x, cell_y, batch) TO STDOUT WITH (FORMAT binary)")
	if err != nil {
		return nil, err
	}
	return compress(rows.Bytes())
}

func compress(content []byte) ([]byte, error) {
	var compressed bytes.Buffer
	writer, err := gzip.NewWriterLevel(&compressed, gzip.BestCompression)
	if err != nil {
		return nil, err
	}
	_, err = writer.Write(content)
	err = errors.Join(err, writer.Close())
	return compressed.Bytes(), err
}
