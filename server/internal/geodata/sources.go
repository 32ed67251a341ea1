package geodata

import (
	"bytes"
	"context"
	"encoding/csv"
	"fmt"
	"os"
	"os/exec"
	"strings"
)

// Sources holds the paths of the input files. All but Places are in any format that GDAL reads, with coordinates in
// longitude and latitude.
type Sources struct {
	// OSMLand is OpenStreetMap's land polygons, not split into a grid.
	OSMLand string
	// OSMLakes and OSMRivers are OpenStreetMap's inland water polygons. They may be coarse.
	OSMLakes, OSMRivers string
	// GSHHGLand, GSHHGLakes and GSHHGLakeIslands are GSHHG's levels 1, 2 and 3.
	GSHHGLand, GSHHGLakes, GSHHGLakeIslands string
	// Lakes, Borders, Countries and MarineAreas are from Natural Earth.
	Lakes, Borders, Countries, MarineAreas string
	// Places is a tab-separated GeoNames dump.
	Places string
}

type vectorSource struct {
	path  string
	table string
	// attributes is in the order of the table's columns.
	attributes []string
}

func (builder builder) importSources(ctx context.Context, sources Sources) error {
	// The small files come first, so that a wrong path is reported early.
	if err := builder.importPlaces(ctx, sources.Places); err != nil {
		return fmt.Errorf("import %s: %w", sources.Places, err)
	}
	vectorSources := []vectorSource{
		{sources.Lakes, "source_lake", nil},
		{sources.Borders, "source_border", nil},
		{sources.Countries, "source_country", []string{"name", "labelrank", "min_label", "label_x", "label_y"}},
		{sources.MarineAreas, "source_marine_area", []string{"name", "scalerank", "min_label"}},
		{sources.GSHHGLakeIslands, "source_gshhg_lake_island", nil},
		{sources.GSHHGLakes, "source_gshhg_lake", nil},
		{sources.GSHHGLand, "source_gshhg_land", nil},
		{sources.OSMLand, "source_osm_land", nil},
		{sources.OSMLakes, "source_osm_water", nil},
		{sources.OSMRivers, "source_osm_water", nil},
	}
	for _, source := range vectorSources {
		builder.logger.InfoContext(ctx, "importing source", "path", source.path)
		if err := builder.importVectorSource(ctx, source); err != nil {
			return fmt.Errorf("import %s: %w", source.path, err)
		}
	}
	return nil
}

// importVectorSource goes through CSV because GDAL's own connection could not reach the temporary tables.
func (builder builder) importVectorSource(ctx context.Context, source vectorSource) error {
	command := exec.CommandContext(ctx, "ogr2ogr", //nolint:gosec // The operator names the source file.
		"--config", "OGR_GEOJSON_MAX_OBJ_SIZE", "0",
		"-f", "CSV", "-lco", "GEOMETRY=AS_WKT", "-dim", "XY", "-select", strings.Join(source.attributes, ","),
		"/vsistdout/", source.path)
	var diagnostics bytes.Buffer
	command.Stderr = &diagnostics
	output, err := command.Output()
	if err != nil {
		return fmt.Errorf("run ogr2ogr: %w: %s", err, &diagnostics)
	}
	// Given an empty selection, ogr2ogr writes every attribute.
	rows, err := truncateRecords(output, 1+len(source.attributes))
	if err != nil {
		return fmt.Errorf("parse ogr2ogr output: %w", err)
	}
	_, err = builder.connection.PgConn().CopyFrom(ctx, bytes.NewReader(rows),
		"COPY "+source.table+" FROM STDIN WITH (FORMAT csv, HEADER)")
	return err
}

func truncateRecords(content []byte, fieldCount int) ([]byte, error) {
	reader := csv.NewReader(bytes.NewReader(content))
	reader.FieldsPerRecord = -1
	records, err := reader.ReadAll()
	if err != nil {
		return nil, err
	}
	for index, record := range records {
		records[index] = record[:min(fieldCount, len(record))]
	}
	var truncated bytes.Buffer
	err = csv.NewWriter(&truncated).WriteAll(records)
	return truncated.Bytes(), err
}

func (builder builder) importPlaces(ctx context.Context, path string) error {
	rows, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	// GeoNames quotes and escapes nothing, so the quote character is one that cannot occur.
	_, err = builder.connection.PgConn().CopyFrom(ctx, bytes.NewReader(rows),
		`COPY source_place FROM STDIN WITH (FORMAT csv, DELIMITER E'\t', QUOTE E'\b')`)
	return err
}
