// Package coastlinedata embeds the world's shoreline and imports it into PostgreSQL.
// It is separate from package coastline so that the API binary does not carry the 18 MB of data.
package coastlinedata

import (
	"bytes"
	"compress/gzip"
	"context"
	"crypto/sha256"
	_ "embed" // Required by the go:embed directives.
	"encoding/hex"
	"fmt"
	"log/slog"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// Both files are gzipped PostgreSQL binary COPY streams with TWKB polygons.
var (
	//go:embed land_cells.pgcopy.gz
	landCells []byte
	//go:embed estuaries.pgcopy.gz
	estuaries []byte
)

type dataFile struct {
	name    string
	content []byte
	// columns defines the temporary table "staging", which receives content.
	columns string
	// selectLines derives the shoreline rows from "staging".
	selectLines string
}

var embeddedFiles = []dataFile{
	{
		name:    "land cells",
		content: landCells,
		columns: "west int, south int, east int, north int, twkb bytea",
		// Land is cut into rectangles, with bounds in units of 0.0001 degrees. Clipping just inside the bounds
		// removes the cuts and the antimeridian seam. OFFSET 0 prevents the planner from clipping twice.
		selectLines: `
			SELECT line FROM (
				SELECT ST_CollectionExtract(ST_ClipByBox2D(
					ST_Boundary(ST_GeomFromTWKB(twkb)),
					ST_Expand(ST_MakeEnvelope(west / 1e4, south / 1e4, east / 1e4, north / 1e4), -1e-6)), 2) AS line
				FROM staging OFFSET 0) AS clipped
			WHERE NOT ST_IsEmpty(line)`,
	},
	{
		name:        "estuaries",
		content:     estuaries,
		columns:     "twkb bytea",
		selectLines: "SELECT ST_Subdivide(ST_Boundary(ST_GeomFromTWKB(twkb)), 256) AS line FROM staging",
	},
}

// Import replaces the shoreline table's rows unless they already come from the embedded files.
// It is one transaction, so readers see the previous shoreline until the new one is complete.
func Import(ctx context.Context, pool *pgxpool.Pool, logger *slog.Logger) error {
	return importFiles(ctx, pool, embeddedFiles, logger)
}

func importFiles(ctx context.Context, pool *pgxpool.Pool, files []dataFile, logger *slog.Logger) error {
	checksum := computeChecksum(files)
	return pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, "LOCK shoreline_version"); err != nil {
			return fmt.Errorf("lock shoreline version: %w", err)
		}
		var isCurrent bool
		err := tx.QueryRow(ctx, "SELECT EXISTS (SELECT FROM shoreline_version WHERE checksum = $1)", checksum).Scan(&isCurrent)
		if err != nil {
			return fmt.Errorf("read shoreline version: %w", err)
		}
		if isCurrent {
			return nil
		}
		return replaceShoreline(ctx, tx, files, checksum, logger)
	})
}

func computeChecksum(files []dataFile) string {
	checksum := sha256.New()
	for _, file := range files {
		checksum.Write(file.content)
	}
	return hex.EncodeToString(checksum.Sum(nil))
}

func replaceShoreline(ctx context.Context, tx pgx.Tx, files []dataFile, checksum string, logger *slog.Logger) error {
	if _, err := tx.Exec(ctx, "DELETE FROM shoreline; DELETE FROM shoreline_version"); err != nil {
		return fmt.Errorf("delete previous shoreline: %w", err)
	}
	for index, file := range files {
		logger.InfoContext(ctx, "importing shoreline", "file", file.name, "progress", fmt.Sprintf("%d/%d", index+1, len(files)))
		if err := importFile(ctx, tx, file); err != nil {
			return fmt.Errorf("import %s: %w", file.name, err)
		}
	}
	if _, err := tx.Exec(ctx, "ANALYZE shoreline"); err != nil {
		return fmt.Errorf("analyze shoreline: %w", err)
	}
	if _, err := tx.Exec(ctx, "INSERT INTO shoreline_version (checksum) VALUES ($1)", checksum); err != nil {
		return fmt.Errorf("write shoreline version: %w", err)
	}
	logger.InfoContext(ctx, "imported shoreline")
	return nil
}

func importFile(ctx context.Context, tx pgx.Tx, file dataFile) error {
	reader, err := gzip.NewReader(bytes.NewReader(file.content))
	if err != nil {
		return err
	}
	if _, err := tx.Exec(ctx, "CREATE TEMPORARY TABLE staging ("+file.columns+")"); err != nil {
		return err
	}
	if _, err := tx.Conn().PgConn().CopyFrom(ctx, reader, "COPY staging FROM STDIN WITH (FORMAT binary)"); err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO shoreline (line)
		SELECT ST_SetSRID(ST_Multi(line), 4326)::geography FROM (`+file.selectLines+`) AS lines;
		DROP TABLE staging`)
	return err
}
