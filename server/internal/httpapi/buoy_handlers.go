package httpapi

import (
	"context"
	"time"

	"github.com/gin-gonic/gin"

	"offing/server/internal/buoy"
	"offing/server/internal/ndbc"
)

// ListBuoys serves GET /buoys.
func (s *Server) ListBuoys(c *gin.Context) {
	encoded, err := s.buoyListCache.get(c.Request.Context(), s.Now(), s.loadBuoyList)
	if err != nil {
		respondWithError(c, err)
		return
	}
	respondWithEncodedJSON(c, encoded)
}

func (s *Server) loadBuoyList(ctx context.Context) (BuoyList, error) {
	buoys, err := s.Buoys.ListBuoys(ctx)
	if err != nil {
		return BuoyList{}, err
	}
	list := BuoyList{Buoys: make([]Buoy, len(buoys))}
	for index, station := range buoys {
		list.Buoys[index] = Buoy{
			ID: station.ID, Name: station.Name, Lat: station.Lat, Lon: station.Lon,
			LastObsTime:       station.Latest.Time,
			IsStale:           station.IsStale,
			LatestObservation: convertBuoyObservation(station.ID, station.Latest),
			ModelHs:           station.ModelWaveHeight,
		}
	}
	return list, nil
}

// GetBuoyHistory serves GET /buoys/{id}/obs.
func (s *Server) GetBuoyHistory(c *gin.Context, id string, params GetBuoyHistoryParams) {
	duration := buoy.HistoryDuration
	if params.Hours != nil {
		duration = time.Duration(*params.Hours) * time.Hour
	}
	history, err := s.Buoys.GetHistory(c.Request.Context(), id, duration)
	if err != nil {
		respondWithError(c, err)
		return
	}
	encoded, err := encodeJSON(convertBuoyHistory(history), fastestCompressor)
	if err != nil {
		respondWithError(c, err)
		return
	}
	respondWithEncodedJSON(c, encoded)
}

func convertBuoyHistory(history buoy.History) BuoyHistory {
	converted := BuoyHistory{
		Observations:   make([]BuoyObservation, len(history.Observations)),
		ModelEstimates: make([]ModelEstimate, len(history.ModelEstimates)),
	}
	for index, row := range history.Observations {
		converted.Observations[index] = convertBuoyObservation(history.StationID, row)
	}
	for index, estimate := range history.ModelEstimates {
		converted.ModelEstimates[index] = ModelEstimate{
			Time: estimate.Time, Hs: estimate.WaveHeight, Tp: estimate.PeakPeriod, WindSpeed: estimate.WindSpeed,
		}
	}
	return converted
}

func convertBuoyObservation(stationID string, row ndbc.Row) BuoyObservation {
	return BuoyObservation{
		BuoyID: stationID, Time: row.Time,
		Wvht: row.WaveHeight, Dpd: row.PeakPeriod, Mwd: row.WaveDirection,
		Wtmp: row.WaterTemperature, Atmp: row.AirTemperature,
		Wspd: row.WindSpeed, Wdir: row.WindDirection, Gst: row.GustSpeed,
		Swh: row.SwellHeight, Swp: row.SwellPeriod, Swd: row.SwellDirection,
		Wwh: row.WindWaveHeight, Wwp: row.WindWavePeriod, Wwd: row.WindWaveDirection,
	}
}
