package report

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
)

const reportColumns = `id, ST_Y(cell), ST_X(cell), created_at, size, surface, shape, crowd, note,
	air_temperature, wind_speed, wind_direction, sky, station_name, wave_height, wave_period, wave_direction`

var errDuplicateID = errors.New("report id exists")

// listScanTargets returns the destinations of reportColumns.
func (report *Report) listScanTargets() []any {
	weather := &report.Weather
	return []any{
		// pgx copies into a byte array, whereas it fills a uuid.UUID by formatting and parsing text.
		(*[16]byte)(&report.ID), &report.Cell.Lat, &report.Cell.Lon, &report.CreatedAt,
		&report.Size, &report.Surface, &report.Shape, &report.Crowd, &report.Note,
		&weather.AirTemperature, &weather.WindSpeed, &weather.WindDirection, &weather.Sky, &weather.StationName,
		&weather.WaveHeight, &weather.WavePeriod, &weather.WaveDirection,
	}
}

// insertReport returns errDuplicateID when the id exists. It waits for a concurrent insert of the id to finish.
func insertReport(ctx context.Context, tx pgx.Tx, report Report, deleteToken string) error {
	weather := report.Weather
	result, err := tx.Exec(ctx, `
		INSERT INTO reports (
			id, delete_token_hash, cell, created_at, size, surface, shape, crowd, note,
			air_temperature, wind_speed, wind_direction, sky, station_name, wave_height, wave_period, wave_direction)
		VALUES ($1, $2, ST_Point($3, $4, 4326), $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18)
		ON CONFLICT (id) DO NOTHING`,
		report.ID, hashDeleteToken(deleteToken), report.Cell.Lon, report.Cell.Lat, report.CreatedAt,
		report.Size, report.Surface, report.Shape, report.Crowd, report.Note,
		weather.AirTemperature, weather.WindSpeed, weather.WindDirection, weather.Sky, weather.StationName,
		weather.WaveHeight, weather.WavePeriod, weather.WaveDirection)
	if err != nil {
		return fmt.Errorf("insert report: %w", err)
	}
	if result.RowsAffected() == 0 {
		return errDuplicateID
	}
	return nil
}
