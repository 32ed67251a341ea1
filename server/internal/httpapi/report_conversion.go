package httpapi

import (
	"cmp"

	"github.com/google/uuid"

	"offing/server/internal/report"
)

// convertSubmission generates the id and the delete token when the client sent none.
func convertSubmission(body ReportSubmission) report.Submission {
	return report.Submission{
		ID:             *cmp.Or(body.ID, new(uuid.New())),
		DeleteToken:    *cmp.Or(body.DeleteToken, new(uuid.NewString())),
		DeviceKey:      body.DeviceKey,
		Fix:            report.Position{Lat: body.Lat, Lon: body.Lon},
		AccuracyMeters: body.AccuracyMeters,
		FixAgeSeconds:  *cmp.Or(body.FixAgeSeconds, new(0.0)),
		Conditions: report.Conditions{
			Size:    string(body.Size),
			Surface: string(body.Surface),
			Shape:   (*string)(body.Shape),
			Crowd:   (*string)(body.Crowd),
			Note:    body.Note,
		},
	}
}

func convertReport(published report.Report) Report {
	return Report{
		ID:        published.ID,
		CellLat:   published.Cell.Lat,
		CellLon:   published.Cell.Lon,
		CreatedAt: published.CreatedAt,
		ExpiresAt: published.ExpiresAt(),
		Size:      ReportSize(published.Size),
		Surface:   ReportSurface(published.Surface),
		Shape:     (*ReportShape)(published.Shape),
		Crowd:     (*ReportCrowd)(published.Crowd),
		Note:      published.Note,
		Weather:   convertWeather(published.Weather),
	}
}

func convertWeather(weather report.Weather) WeatherStamp {
	source := WeatherStampSourceModel
	if weather.StationName != nil {
		source = WeatherStampSourceStation
	}
	return WeatherStamp{
		AirTempC:    weather.AirTemperature,
		WindSpeed:   weather.WindSpeed,
		WindDir:     weather.WindDirection,
		Sky:         (*Sky)(weather.Sky),
		Source:      source,
		StationName: weather.StationName,
		Hs:          weather.WaveHeight,
		Tp:          weather.WavePeriod,
		Dir:         weather.WaveDirection,
	}
}
