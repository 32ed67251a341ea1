package waveingest

import (
	"context"
	"fmt"
	"math"
	"slices"

	"golang.org/x/sync/errgroup"

	"offing/server/internal/grib"
	"offing/server/internal/wavemodel"
)

// coordinateToleranceDegrees allows for NOAA's rounding: the last longitude is encoded as 359.750016.
const coordinateToleranceDegrees = 0.01

// DecodeLayer decodes a layer from GRIB2 content, at most parallelism fields at a time. It fails unless
// every field is present, belongs to step, and is on the same global grid.
func DecodeLayer(
	ctx context.Context, content []byte, step wavemodel.StepID, layer wavemodel.Layer, parallelism int,
) (wavemodel.LayerData, error) {
	fields := layer.ListFields()
	messages, grid, err := selectMessages(content, step, fields)
	if err != nil {
		return wavemodel.LayerData{}, err
	}
	geometry, err := convertGrid(grid)
	if err != nil {
		return wavemodel.LayerData{}, err
	}

	pendingIndexes := make(chan int, len(fields))
	for index := range fields {
		pendingIndexes <- index
	}
	close(pendingIndexes)

	planes := make([]wavemodel.Plane, len(fields))
	group, ctx := errgroup.WithContext(ctx)
	for range min(parallelism, len(fields)) {
		group.Go(func() (err error) {
			values := make([]float64, geometry.CellCount())
			for index := range pendingIndexes {
				if ctx.Err() != nil {
					return ctx.Err()
				}
				if planes[index], err = decodeField(messages[index], fields[index], values); err != nil {
					return fmt.Errorf("decode %v: %w", fieldSources[fields[index]].variable, err)
				}
			}
			return nil
		})
	}
	return wavemodel.LayerData{Step: step, Layer: layer, Geometry: geometry, Planes: planes}, group.Wait()
}

// selectMessages returns the message of each field and their common grid.
func selectMessages(content []byte, step wavemodel.StepID, fields []wavemodel.Field) ([]grib.Message, grib.Grid, error) {
	messages, err := grib.SplitMessages(content)
	if err != nil {
		return nil, grib.Grid{}, err
	}
	headers := make([]grib.Header, len(messages))
	for index, message := range messages {
		if headers[index], err = message.ReadHeader(); err != nil {
			return nil, grib.Grid{}, err
		}
	}

	var selected []grib.Message
	var grid grib.Grid
	for _, field := range fields {
		source := fieldSources[field]
		index := slices.IndexFunc(headers, source.matches)
		if index < 0 {
			return nil, grid, fmt.Errorf("the file has no message %v", source.variable)
		}
		header := headers[index]
		if !header.ReferenceTime.Equal(step.CycleTime) || header.ForecastHour != step.ForecastHour() {
			return nil, grid, fmt.Errorf("message %v is forecast hour %d of cycle %s, expected hour %d of cycle %s", source.variable,
				header.ForecastHour, wavemodel.FormatCompactHour(header.ReferenceTime),
				step.ForecastHour(), wavemodel.FormatCompactHour(step.CycleTime))
		}
		if len(selected) > 0 && header.Grid != grid {
			return nil, grid, fmt.Errorf("message %v has grid %+v, expected %+v", source.variable, header.Grid, grid)
		}
		selected, grid = append(selected, messages[index]), header.Grid
	}
	return selected, grid, nil
}

func convertGrid(grid grib.Grid) (wavemodel.Geometry, error) {
	geometry := wavemodel.Geometry{
		ColumnCount: grid.ColumnCount, RowCount: grid.RowCount, West: math.Remainder(grid.FirstLongitude, 360),
	}
	if err := geometry.Validate(); err != nil {
		return geometry, err
	}
	wrapError := math.Remainder(grid.LastLongitude+geometry.SpacingDegrees()-grid.FirstLongitude, 360)
	if max(math.Abs(grid.FirstLatitude-90), math.Abs(grid.LastLatitude+90), math.Abs(wrapError)) > coordinateToleranceDegrees {
		return geometry, fmt.Errorf("grid %+v is not a global grid", grid)
	}
	return geometry, nil
}

// decodeField uses values as scratch space.
func decodeField(message grib.Message, field wavemodel.Field, values []float64) (wavemodel.Plane, error) {
	if err := message.DecodeValues(values); err != nil {
		return nil, err
	}
	if unitOffset := fieldSources[field].unitOffset; unitOffset != 0 {
		for index := range values {
			values[index] += unitOffset
		}
	}
	return field.Quantize(values)
}
