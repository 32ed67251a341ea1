package geodata

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
)

const (
	maxTileZoom = 8
	// maxLabelZoom is the map's highest zoom, which it reaches by magnifying the tiles of maxTileZoom.
	maxLabelZoom = 13
)

const basemapMetadata = `{
	"name": "basemap",
	"attribution": "© OpenStreetMap contributors, GSHHG, GeoNames, Natural Earth",
	"vector_layers": [
		{"id": "land", "fields": {}},
		{"id": "lake", "fields": {}},
		{"id": "border", "fields": {}},
		{"id": "place", "fields": {"name": "String", "min_zoom": "Number", "rank": "Number"}},
		{"id": "country_label", "fields": {"name": "String", "min_zoom": "Number", "rank": "Number"}},
		{"id": "marine_label", "fields": {"name": "String", "min_zoom": "Number", "rank": "Number"}}
	]
}`

func (builder builder) exportBasemap(ctx context.Context) ([]byte, error) {
	var tiles []tile
	for zoom := range maxTileZoom + 1 {
		script := "split_tiles"
		if zoom == 0 {
			script = "root_tile"
		}
		if err := builder.runScripts(ctx, script); err != nil {
			return nil, err
		}
		zoomTiles, err := builder.encodeTiles(ctx, zoom)
		if err != nil {
			return nil, fmt.Errorf("encode zoom %d: %w", zoom, err)
		}
		builder.logger.InfoContext(ctx, "encoded tiles", "zoom", zoom, "tile_count", len(zoomTiles))
		tiles = append(tiles, zoomTiles...)
	}
	return encodeArchive(tiles, basemapMetadata)
}

func (builder builder) encodeTiles(ctx context.Context, zoom int) ([]tile, error) {
	// A unit is half a pixel at the lower zooms, and 19 m on the equator at maxTileZoom.
	extent, toleranceUnits, labelZoom := 1024, 0.8, zoom
	if zoom == maxTileZoom {
		extent, toleranceUnits, labelZoom = 8192, 1.35, maxLabelZoom
	}
	query, err := readScript("encode_tiles")
	if err != nil {
		return nil, err
	}
	rows, _ := builder.connection.Query(ctx, query, zoom, extent, toleranceUnits, labelZoom)
	return pgx.CollectRows(rows, func(row pgx.CollectableRow) (tile, error) {
		var x, y uint64
		var content []byte
		err := row.Scan(&x, &y, &content)
		return tile{id: computeTileID(zoom, x, y), content: content}, err
	})
}
