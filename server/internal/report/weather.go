package report

import (
	"cmp"
	"context"
	"errors"
	"log/slog"
	"math"
	"time"

	"offing/server/internal/buoy"
	"offing/server/internal/wavemodel"
)

const (
	weatherSourceTimeout = 400 * time.Millisecond
	// After a model outage the closest step can be days from the report.
	maxModelTimeOffset = 3 * time.Hour
)

// Weather is the stamp of a report. A field is nil when no source has a value.
type Weather struct {
	AirTemperature *float64
	WindSpeed      *float64
	WindDirection  *float64
	Sky            *string
	// StationName is nil when the wind comes from the model.
	StationName   *string
	WaveHeight    *float64
	WavePeriod    *float64
	WaveDirection *float64
}

// WeatherSources provides the stamps. Logger receives their failures, which never fail a report.
type WeatherSources struct {
	Stations *buoy.Store
	Model    *wavemodel.Store
	Logger   *slog.Logger
}

// findWeather returns the model's values, with the wind and air temperature of the nearest station if there is one.
func (sources WeatherSources) findWeather(ctx context.Context, cell Position, now time.Time) Weather {
	// File reads cannot be cancelled, so they run in a goroutine that a stalled volume can block harmlessly.
	modelResult := make(chan Weather, 1)
	go func() { modelResult <- sources.readModelWeather(ctx, cell, now) }()
	var weather Weather
	select {
	case weather = <-modelResult:
	case <-time.After(weatherSourceTimeout):
		sources.logFailure(ctx, "model", context.DeadlineExceeded)
	}

	stationContext, cancel := context.WithTimeout(ctx, weatherSourceTimeout)
	defer cancel()
	station, err := sources.Stations.FindNearestWind(stationContext, cell.Lat, cell.Lon)
	if err != nil {
		sources.logFailure(ctx, "station", err)
		return weather
	}
	weather.StationName = &station.StationName
	weather.WindSpeed, weather.WindDirection = &station.WindSpeed, station.WindDirection
	weather.AirTemperature = cmp.Or(station.AirTemperature, weather.AirTemperature)
	return weather
}

func (sources WeatherSources) readModelWeather(ctx context.Context, cell Position, now time.Time) Weather {
	var weather Weather
	if waves, err := sources.Model.ReadCell(cell.Lat, cell.Lon, now); err != nil {
		sources.logFailure(ctx, "waves", err)
	} else if waves.ValidTime.Sub(now).Abs() <= maxModelTimeOffset {
		weather.WaveHeight, weather.WavePeriod, weather.WaveDirection = &waves.Height, waves.PeakPeriod, waves.PeakDirection
		weather.WindSpeed, weather.WindDirection = &waves.WindSpeed, &waves.WindDirection
	}

	// The atmosphere model's wind is at the coast, whereas the wave model's can be 35 km out.
	if atmosphere, err := sources.Model.ReadAtmosphere(cell.Lat, cell.Lon, now); err != nil {
		sources.logFailure(ctx, "atmosphere", err)
	} else {
		weather.AirTemperature = &atmosphere.AirTemperatureCelsius
		weather.Sky = new(classifySky(atmosphere.CloudCoverPercent))
		weather.WindSpeed, weather.WindDirection = &atmosphere.WindSpeed, &atmosphere.WindDirection
	}
	return weather
}

// logFailure ignores the errors that only mean that a source has no data.
func (sources WeatherSources) logFailure(ctx context.Context, source string, err error) {
	isMissingData := errors.Is(err, buoy.ErrNotFound) || errors.Is(err, wavemodel.ErrNoGrid) ||
		errors.Is(err, wavemodel.ErrNoCoverage) || errors.Is(err, wavemodel.ErrNoAtmosphere)
	if !isMissingData {
		sources.Logger.WarnContext(ctx, "weather source failed", "source", source, "error", err)
	}
}

// classifySky uses the aviation bands of 0-2, 3-4, 5-7 and 8 eighths of cloud.
func classifySky(cloudCoverPercent float64) string {
	switch eighths := math.Round(cloudCoverPercent / 100 * 8); {
	case eighths <= 2:
		return "clear"
	case eighths <= 4:
		return "partly-cloudy"
	case eighths <= 7:
		return "mostly-cloudy"
	default:
		return "overcast"
	}
}
