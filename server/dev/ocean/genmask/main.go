// Command genmask rasterizes the project's coastline into the simulation's land mask.
//
// Usage: genmask LAND_CELLS_FILE OUTPUT_FILE, with DATABASE_URL naming a database that has PostGIS.
package main

import (
	"bytes"
	"compress/gzip"
	"context"
	"flag"
	"image"
	"image/color"
	"image/png"
	"log"
	"os"

	"github.com/jackc/pgx/v5"
)

const (
	cellsPerDegree = 4
	columnCount    = 360 * cellsPerDegree
	rowCount       = 180*cellsPerDegree + 1
)

// seaPositions are the longitudes and latitudes from which water is filled in. Their straits can be
// narrower than a cell. The Black Sea and the Caspian are left out, as in NOAA's model.
var seaPositions = []image.Point{{180, 0}, {18, 35}, {38, 20}, {52, 27}, {19, 56}}

// selectLandPoints treats a grid point within 0.02° of land as land, since the model also masks the surf zone.
const selectLandPoints = `
	SELECT x, y
	FROM (SELECT ST_GeomFromTWKB(twkb) AS land, west, south, east, north FROM land_cell OFFSET 0) AS cells,
		generate_series(ceil(west / 2500.0)::int, floor(east / 2500.0)::int) AS x,
		generate_series(ceil(south / 2500.0)::int, floor(north / 2500.0)::int) AS y
	WHERE ST_DWithin(land, ST_Point(x / 4.0, y / 4.0), 0.02)`

func main() {
	flag.Parse()
	if flag.NArg() != 2 {
		log.Fatal("usage: genmask LAND_CELLS_FILE OUTPUT_FILE")
	}
	isLand, err := queryLand(context.Background(), flag.Arg(0))
	if err != nil {
		log.Fatal(err)
	}
	var encoded bytes.Buffer
	if err := (&png.Encoder{CompressionLevel: png.BestCompression}).Encode(&encoded, fillSeas(isLand)); err != nil {
		log.Fatal(err)
	}
	if err := os.WriteFile(flag.Arg(1), encoded.Bytes(), 0o644); err != nil {
		log.Fatal(err)
	}
}

// toPixel converts a position in grid steps east of 0°E and north of the equator.
func toPixel(x, y int) image.Point { return image.Pt((x+columnCount)%columnCount, 90*cellsPerDegree-y) }

func queryLand(ctx context.Context, landCellsPath string) (map[image.Point]bool, error) {
	compressed, err := os.ReadFile(landCellsPath)
	if err != nil {
		return nil, err
	}
	landCells, err := gzip.NewReader(bytes.NewReader(compressed))
	if err != nil {
		return nil, err
	}
	connection, err := pgx.Connect(ctx, os.Getenv("DATABASE_URL"))
	if err != nil {
		return nil, err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "CREATE TEMPORARY TABLE land_cell (west int, south int, east int, north int, twkb bytea)"); err != nil {
		return nil, err
	}
	if _, err := connection.PgConn().CopyFrom(ctx, landCells, "COPY land_cell FROM STDIN WITH (FORMAT binary)"); err != nil {
		return nil, err
	}
	rows, err := connection.Query(ctx, selectLandPoints)
	if err != nil {
		return nil, err
	}
	isLand := map[image.Point]bool{}
	var x, y int
	_, err = pgx.ForEachRow(rows, []any{&x, &y}, func() error {
		isLand[toPixel(x, y)] = true
		return nil
	})
	return isLand, err
}

// fillSeas returns an image that is white for the water connected to seaPositions.
func fillSeas(isLand map[image.Point]bool) *image.Paletted {
	mask := image.NewPaletted(image.Rect(0, 0, columnCount, rowCount), color.Palette{color.Black, color.White})
	var pending []image.Point
	for _, position := range seaPositions {
		pending = append(pending, toPixel(position.X*cellsPerDegree, position.Y*cellsPerDegree))
	}
	for len(pending) > 0 {
		pixel := pending[0]
		pending = pending[1:]
		pixel.X = (pixel.X + columnCount) % columnCount
		if !pixel.In(mask.Rect) || isLand[pixel] || mask.ColorIndexAt(pixel.X, pixel.Y) == 1 {
			continue
		}
		mask.SetColorIndex(pixel.X, pixel.Y, 1)
		for _, offset := range []image.Point{{1, 0}, {-1, 0}, {0, 1}, {0, -1}} {
			pending = append(pending, pixel.Add(offset))
		}
	}
	return mask
}
