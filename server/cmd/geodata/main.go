// Command geodata rebuilds the shoreline and the basemap from their public sources. See docs/data-sources.md.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"path/filepath"

	"offing/server/internal/geodata"
)

type options struct {
	sources       geodata.Sources
	shorelinePath string
	basemapPath   string
}

func main() {
	logger := slog.New(slog.NewTextHandler(os.Stderr, nil))
	if err := run(context.Background(), os.Args[1:], os.Getenv("DATABASE_URL"), logger); err != nil {
		logger.Error("build failed", "error", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, arguments []string, databaseURL string, logger *slog.Logger) error {
	options, err := parseOptions(arguments)
	if err != nil {
		return err
	}
	if databaseURL == "" {
		return errors.New("environment variable DATABASE_URL is required")
	}
	// The build takes many minutes, so a wrong output path is reported before it.
	for _, outputPath := range []string{options.shorelinePath, options.basemapPath} {
		if _, err := os.Stat(filepath.Dir(outputPath)); err != nil {
			return fmt.Errorf("check directory of %s: %w", outputPath, err)
		}
	}
	output, err := geodata.Build(ctx, databaseURL, options.sources, logger)
	if err != nil {
		return err
	}
	return errors.Join(
		os.WriteFile(options.shorelinePath, output.Shoreline, 0o644),
		os.WriteFile(options.basemapPath, output.Basemap, 0o644),
	)
}

func parseOptions(arguments []string) (options, error) {
	var parsed options
	sources := &parsed.sources
	flags := flag.NewFlagSet("geodata", flag.ExitOnError)
	flags.StringVar(&sources.OSMLand, "osm-land", "", "OpenStreetMap land polygons, not split")
	flags.StringVar(&sources.OSMLakes, "osm-lakes", "", "OpenStreetMap lake polygons")
	flags.StringVar(&sources.OSMRivers, "osm-rivers", "", "OpenStreetMap river polygons")
	flags.StringVar(&sources.GSHHGLand, "gshhg-land", "", "GSHHG level 1")
	flags.StringVar(&sources.GSHHGLakes, "gshhg-lakes", "", "GSHHG level 2")
	flags.StringVar(&sources.GSHHGLakeIslands, "gshhg-lake-islands", "", "GSHHG level 3")
	flags.StringVar(&sources.Lakes, "lakes", "", "Natural Earth lakes")
	flags.StringVar(&sources.Borders, "borders", "", "Natural Earth land boundaries")
	flags.StringVar(&sources.Countries, "countries", "", "Natural Earth countries")
	flags.StringVar(&sources.MarineAreas, "marine-areas", "", "Natural Earth marine areas")
	flags.StringVar(&sources.Places, "places", "", "GeoNames dump, such as cities500.txt")
	flags.StringVar(&parsed.shorelinePath, "shoreline-output", "", "shoreline file to write")
	flags.StringVar(&parsed.basemapPath, "basemap-output", "", "PMTiles archive to write")

	err := flags.Parse(arguments)
	flags.VisitAll(func(option *flag.Flag) {
		if option.Value.String() == "" {
			err = errors.Join(err, fmt.Errorf("-%s is required: %s", option.Name, option.Usage))
		}
	})
	return parsed, err
}
