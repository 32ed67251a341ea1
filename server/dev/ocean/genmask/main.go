// Command genmask rasterizes OpenStreetMap's land polygons into the simulation's land mask. See docs/data-sources.md.
package main

import (
	"bytes"
	"context"
	"flag"
	"fmt"
	"image"
	"image/color"
	"image/png"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
)

const (
	cellsPerDegree = 4
	columnCount    = 360 * cellsPerDegree
	rowCount       = 180*cellsPerDegree + 1
	// A grid point is land if any land touches the sample around it, which reaches 0.018° to each side. The model
	// also masks the surf zone.
	samplesPerCell = 7
)

// seaPositions are the longitudes and latitudes from which water is filled in. Their straits can be
// narrower than a cell. The Black Sea and the Caspian are left out, as in NOAA's model.
var seaPositions = []image.Point{{180, 0}, {18, 35}, {38, 20}, {52, 27}, {19, 56}}

func main() {
	flag.Parse()
	if flag.NArg() != 2 {
		log.Fatal("usage: genmask LAND_POLYGONS_FILE OUTPUT_FILE")
	}
	isLand, err := rasterizeLand(context.Background(), flag.Arg(0))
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

func rasterizeLand(ctx context.Context, polygonsPath string) (map[image.Point]bool, error) {
	directory, err := os.MkdirTemp("", "genmask")
	if err != nil {
		return nil, err
	}
	defer os.RemoveAll(directory)
	rasterPath := filepath.Join(directory, "land.bin")

	// The raster has one byte per sample, and its first sample is centred on 90°N 180°W.
	const width, height = columnCount * samplesPerCell, (rowCount-1)*samplesPerCell + 1
	const margin = 0.5 / (cellsPerDegree * samplesPerCell)
	options := fmt.Sprintf("-q -at -burn 1 -of ENVI -ot Byte -ts %d %d -te %g %g %g %g",
		width, height, -180-margin, -90-margin, 180-margin, 90+margin)
	arguments := append(strings.Fields(options), polygonsPath, rasterPath)
	command := exec.CommandContext(ctx, "gdal_rasterize", arguments...) //nolint:gosec // The developer names the source file.
	if output, err := command.CombinedOutput(); err != nil {
		return nil, fmt.Errorf("run gdal_rasterize: %w: %s", err, output)
	}
	samples, err := os.ReadFile(rasterPath)
	if err != nil {
		return nil, err
	}

	isLand := map[image.Point]bool{}
	for row := range rowCount {
		for column := range columnCount {
			if samples[(row*width+column)*samplesPerCell] == 1 {
				isLand[toPixel(column-180*cellsPerDegree, 90*cellsPerDegree-row)] = true
			}
		}
	}
	return isLand, nil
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
