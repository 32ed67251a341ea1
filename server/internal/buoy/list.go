package buoy

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"offing/server/internal/ndbc"
)

// Buoy is a station that reports waves.
type Buoy struct {
	ID       string
	Name     string
	Lat, Lon float64
	// Latest has the time of the newest wave sample, the newest value of each weather field, and the newest
	// split. Values over 3 hours older than that sample are nil.
	Latest  ndbc.Row
	IsStale bool
	// ModelWaveHeight is the model's estimate at Latest.Time.
	ModelWaveHeight *float64
}

const listBuoysQuery = `
	SELECT station.id, station.name, station.lat, station.lon, wave.time, weather.*, split.*,
		round((previous_hour.hs + (next_hour.hs - previous_hour.hs)
			* extract(epoch FROM wave.time - previous_hour.time) / 3600)::numeric, 2)::double precision
	FROM buoy_stations station
	CROSS JOIN LATERAL (
		SELECT time FROM buoy_observations
		WHERE station_id = station.id AND wvht IS NOT NULL AND time BETWEEN $1 AND $2
		ORDER BY time DESC LIMIT 1
	) wave
	CROSS JOIN LATERAL (
		SELECT
			(array_agg(wvht ORDER BY time DESC) FILTER (WHERE wvht IS NOT NULL))[1],
			(array_agg(dpd ORDER BY time DESC) FILTER (WHERE dpd IS NOT NULL))[1],
			(array_agg(mwd ORDER BY time DESC) FILTER (WHERE mwd IS NOT NULL))[1],
			(array_agg(wtmp ORDER BY time DESC) FILTER (WHERE wtmp IS NOT NULL))[1],
			(array_agg(atmp ORDER BY time DESC) FILTER (WHERE atmp IS NOT NULL))[1],
			(array_agg(wspd ORDER BY time DESC) FILTER (WHERE wspd IS NOT NULL))[1],
			(array_agg(wdir ORDER BY time DESC) FILTER (WHERE wdir IS NOT NULL))[1],
			(array_agg(gst ORDER BY time DESC) FILTER (WHERE gst IS NOT NULL))[1]
		FROM buoy_observations
		WHERE station_id = station.id AND time BETWEEN wave.time - $3::interval AND $2
	) weather
	LEFT JOIN LATERAL (
		SELECT swh, swp, swd, wwh, wwp, wwd FROM buoy_splits
		WHERE station_id = station.id AND time BETWEEN wave.time - $3::interval AND $2
		ORDER BY time DESC LIMIT 1
	) split ON true
	LEFT JOIN buoy_model_estimates previous_hour
		ON (previous_hour.station_id, previous_hour.time) = (station.id, date_trunc('hour', wave.time, 'UTC'))
	LEFT JOIN buoy_model_estimates next_hour
		ON (next_hour.station_id, next_hour.time)
			= (station.id, date_trunc('hour', wave.time + interval '59 minutes', 'UTC'))
	ORDER BY station.id`

// ListBuoys returns the stations that reported waves in the last 7 days, by id.
func (store *Store) ListBuoys(ctx context.Context) ([]Buoy, error) {
	now := store.now()
	rows, _ := store.pool.Query(ctx, listBuoysQuery, now.Add(-maxSilence), now.Add(maxClockSkew), staleAge)
	buoys, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (Buoy, error) { return scanBuoy(row, now) })
	if err != nil {
		return nil, fmt.Errorf("list buoys: %w", err)
	}
	return buoys, nil
}

func scanBuoy(row pgx.CollectableRow, now time.Time) (Buoy, error) {
	var buoy Buoy
	targets := []any{&buoy.ID, &buoy.Name, &buoy.Lat, &buoy.Lon, &buoy.Latest.Time}
	targets = append(targets, listWeatherTargets(&buoy.Latest.Weather)...)
	targets = append(targets, listSplitTargets(&buoy.Latest.Split)...)
	if err := row.Scan(append(targets, &buoy.ModelWaveHeight)...); err != nil {
		return Buoy{}, err
	}
	buoy.Name = formatDisplayName(buoy.ID, buoy.Name)
	buoy.IsStale = now.Sub(buoy.Latest.Time) > staleAge
	return buoy, nil
}

// listWeatherTargets returns the scan targets of the columns wvht, dpd, mwd, wtmp, atmp, wspd, wdir and gst.
func listWeatherTargets(weather *ndbc.Weather) []any {
	return []any{
		&weather.WaveHeight, &weather.PeakPeriod, &weather.WaveDirection, &weather.WaterTemperature,
		&weather.AirTemperature, &weather.WindSpeed, &weather.WindDirection, &weather.GustSpeed,
	}
}

// listSplitTargets returns the scan targets of the columns swh, swp, swd, wwh, wwp and wwd.
func listSplitTargets(split *ndbc.Split) []any {
	return []any{
		&split.SwellHeight, &split.SwellPeriod, &split.SwellDirection,
		&split.WindWaveHeight, &split.WindWavePeriod, &split.WindWaveDirection,
	}
}
