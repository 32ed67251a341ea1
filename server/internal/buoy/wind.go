package buoy

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
)

const (
	maxWindDistanceMeters = 50_000
	maxWindAge            = 90 * time.Minute
)

// StationWind is the current wind at a station. WindDirection is nil in a calm.
type StationWind struct {
	StationName    string
	WindSpeed      float64
	WindDirection  *float64
	AirTemperature *float64
}

// FindNearestWind returns the wind at the nearest station of any kind within 50 km that measured it in the last
// 90 minutes, or ErrNotFound.
func (store *Store) FindNearestWind(ctx context.Context, lat, lon float64) (StationWind, error) {
	now := store.now()
	var stationID, name string
	var wind StationWind
	err := store.pool.QueryRow(ctx, `
		SELECT station.id, station.name, wind.wspd, wind.wdir, (
			SELECT atmp FROM buoy_observations
			WHERE station_id = station.id AND atmp IS NOT NULL AND time BETWEEN $4 AND $5
			ORDER BY time DESC LIMIT 1
		)
		FROM buoy_stations station
		CROSS JOIN LATERAL (
			SELECT wspd, wdir FROM buoy_observations
			WHERE station_id = station.id AND wspd IS NOT NULL AND time BETWEEN $4 AND $5
			ORDER BY time DESC LIMIT 1
		) wind
		WHERE ST_DWithin(station.location, ST_Point($2, $1, 4326)::geography, $3)
		ORDER BY ST_Distance(station.location, ST_Point($2, $1, 4326)::geography), station.id
		LIMIT 1`,
		lat, lon, maxWindDistanceMeters, now.Add(-maxWindAge), now.Add(maxClockSkew),
	).Scan(&stationID, &name, &wind.WindSpeed, &wind.WindDirection, &wind.AirTemperature)
	if errors.Is(err, pgx.ErrNoRows) {
		return StationWind{}, ErrNotFound
	}
	if err != nil {
		return StationWind{}, fmt.Errorf("query nearest wind: %w", err)
	}
	wind.StationName = formatDisplayName(stationID, name)
	return wind, nil
}
