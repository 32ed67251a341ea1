package devserver

import (
	"context"
	"fmt"
	"math"
	"time"

	"offing/server/dev/ocean"
	"offing/server/internal/buoy"
	"offing/server/internal/wavemodel"
)

// seedModelEstimates adds the estimates that a worker would have kept, had it run for the past 72 hours.
func (s *server) seedModelEstimates(ctx context.Context, buoys *buoy.Store, model *wavemodel.Store) error {
	if err := buoys.UpdateModelEstimates(ctx, model); err != nil {
		return err
	}
	lastHour := s.clock.now().Truncate(time.Hour)
	firstHour := lastHour.Add(-buoy.HistoryDuration)
	if s.settings.mode == simulatedMode {
		return s.seedSimulatedEstimates(ctx, buoys, firstHour, lastHour)
	}
	// Every replayed step has the same values, so any stored estimate stands for all hours.
	_, err := s.pool.Exec(ctx, `
		INSERT INTO buoy_model_estimates (station_id, time, hs, tp, wind_speed)
		SELECT station_id, hour, hs, tp, wind_speed
		FROM (SELECT DISTINCT ON (station_id) * FROM buoy_model_estimates) AS stored,
			generate_series($1::timestamptz, $2, '1 hour') AS hour
		ORDER BY station_id, hour
		ON CONFLICT DO NOTHING`, firstHour, lastHour)
	if err != nil {
		return fmt.Errorf("seed model estimates: %w", err)
	}
	return nil
}

func (s *server) seedSimulatedEstimates(ctx context.Context, buoys *buoy.Store, firstHour, lastHour time.Time) error {
	simulatedOcean, err := ocean.Load()
	if err != nil {
		return err
	}
	stations, err := buoys.ListBuoys(ctx)
	if err != nil {
		return err
	}
	snapToGrid := func(degrees float64) float64 {
		return math.Round(degrees/s.settings.GridSpacingDegrees) * s.settings.GridSpacingDegrees
	}
	estimates := map[string][]buoy.ModelEstimate{}
	for hour := firstHour; !hour.After(lastHour); hour = hour.Add(time.Hour) {
		snapshot := simulatedOcean.TakeSnapshot(hour)
		for _, station := range stations {
			if sea, ok := snapshot.SampleSea(snapToGrid(station.Lat), snapToGrid(station.Lon)); ok {
				// The precision is that of the model store.
				estimates[station.ID] = append(estimates[station.ID], buoy.ModelEstimate{
					Time:       hour,
					WaveHeight: math.Round(sea.Combined.Height*100) / 100,
					PeakPeriod: new(math.Round(sea.Combined.Period*10) / 10),
					WindSpeed:  math.Round(sea.Wind.Length()*10) / 10,
				})
			}
		}
	}
	for stationID, stationEstimates := range estimates {
		if err := buoys.SaveModelEstimates(ctx, stationID, stationEstimates); err != nil {
			return err
		}
	}
	return nil
}
