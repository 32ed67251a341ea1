package devserver

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"offing/server/internal/buoy"
	"offing/server/internal/report"
	"offing/server/internal/wavemodel"
)

type sampleReport struct {
	lat, lon                          float64
	age                               time.Duration
	size, surface, shape, crowd, note string
}

var sampleReports = []sampleReport{
	// Pleasure Point, Santa Cruz.
	{36.9556, -121.9715, 25 * time.Minute, "chest", "glassy", "walled", "crowded", "Long lulls, but the sets are worth the wait."},
	{36.9580, -121.9670, 2 * time.Hour, "head", "glassy", "hollow", "few", ""},
	{36.9560, -121.9740, 6 * time.Hour, "waist", "textured", "mushy", "packed", "Tide is filling in and slowing it down."},
	// Ocean Beach, San Francisco.
	{37.7594, -122.5110, 90 * time.Minute, "overhead", "choppy", "closeouts", "empty", "Strong current running south."},
	// Huntington Beach.
	{33.6550, -118.0040, 4 * time.Hour, "waist", "textured", "walled", "crowded", ""},
	// North Shore, Oahu.
	{21.6645, -158.0520, 50 * time.Minute, "double-overhead", "glassy", "hollow", "packed", "Building all morning."},
	// Rockaway, New York.
	{40.5830, -73.8160, 9 * time.Hour, "knee", "blown out", "", "", ""},
	// Nazaré.
	{39.6020, -9.0750, 15 * time.Hour, "overhead", "textured", "", "few", "Heavy shore break."},
	// Bondi, Sydney.
	{-33.8915, 151.2770, 3 * time.Hour, "chest", "choppy", "mushy", "crowded", ""},
}

func (s *server) deleteReports(ctx context.Context) error {
	if _, err := s.pool.Exec(ctx, "DELETE FROM reports; DELETE FROM report_limit_entries"); err != nil {
		return fmt.Errorf("delete reports: %w", err)
	}
	return nil
}

// seedReports posts the sample reports through the production service. Their ids are fixed, and
// each replaces its previous copy.
func (s *server) seedReports(ctx context.Context) error {
	model, err := wavemodel.OpenStore(s.getGridDirectory(), s.logger)
	if err != nil {
		return err
	}
	defer model.Close()
	weather := report.WeatherSources{Stations: buoy.NewStore(s.pool, s.clock.now), Model: model, Logger: s.logger}
	service := report.NewService(s.pool, weather, s.clock.now)
	for index, sample := range sampleReports {
		submission := sample.toSubmission(uuid.NewSHA1(uuid.NameSpaceURL, fmt.Appendf(nil, "offing:sample-report:%d", index)))
		if _, err := s.pool.Exec(ctx, "DELETE FROM reports WHERE id = $1", submission.ID); err != nil {
			return fmt.Errorf("delete sample report %d: %w", index, err)
		}
		if _, err := service.Create(ctx, submission); err != nil {
			return fmt.Errorf("create sample report %d: %w", index, err)
		}
		// A sample is backdated only now, because the model store has no weather from hours ago.
		if _, err := s.pool.Exec(ctx, "UPDATE reports SET created_at = created_at - $2::interval WHERE id = $1", submission.ID, sample.age); err != nil {
			return fmt.Errorf("backdate sample report %d: %w", index, err)
		}
	}
	return nil
}

func (r sampleReport) toSubmission(id uuid.UUID) report.Submission {
	toOptional := func(value string) *string {
		if value == "" {
			return nil
		}
		return &value
	}
	return report.Submission{
		ID: id, DeleteToken: uuid.NewString(), DeviceKey: uuid.NewString(),
		Fix: report.Position{Lat: r.lat, Lon: r.lon},
		Conditions: report.Conditions{
			Size: r.size, Surface: r.surface, Shape: toOptional(r.shape), Crowd: toOptional(r.crowd), Note: toOptional(r.note),
		},
	}
}
