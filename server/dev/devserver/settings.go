package devserver

import (
	"errors"
	"fmt"
	"log/slog"
	"os"
	"path/filepath"
	"slices"

	"github.com/caarlos0/env/v11"

	"offing/server/internal/config"
)

// dataMode says where the NOAA data comes from. It also names the mode's grid subdirectory.
type dataMode string

const (
	simulatedMode dataMode = "simulated"
	replayedMode  dataMode = "replayed"
	liveMode      dataMode = "live"
)

var simulatedModelNames = map[dataMode]string{simulatedMode: "Simulated ocean", replayedMode: "Replayed NOAA data"}

type settings struct {
	Options
	mode              dataMode
	fixturesDirectory string
	logLevel          slog.Level
	api               config.API
	worker            config.Worker
}

func loadSettings(options Options) (settings, error) {
	loaded := settings{Options: options, mode: simulatedMode}
	loaded.fixturesDirectory = env.ToMap(options.Environment)["NOAA_FIXTURES_DIRECTORY"]
	switch {
	case options.IsLive:
		loaded.mode = liveMode
	case loaded.fixturesDirectory != "":
		loaded.mode = replayedMode
	}

	repositoryRoot, err := findRepositoryRoot()
	if err != nil {
		return settings{}, err
	}
	defaults := []string{
		"DATABASE_URL=postgres://localhost:5432/offing_dev",
		"GRID_DIRECTORY=" + filepath.Join(repositoryRoot, ".data", "grid"),
	}
	environment := slices.Concat(defaults, options.Environment)
	logging, err := config.LoadLogging(environment)
	if err != nil {
		return settings{}, err
	}
	loaded.logLevel = logging.LogLevel
	if loaded.api, err = config.LoadAPI(environment); err != nil {
		return settings{}, err
	}
	loaded.worker, err = config.LoadWorker(environment)
	return loaded, err
}

// findRepositoryRoot returns the parent of the Go module that contains the working directory.
func findRepositoryRoot() (string, error) {
	directory, err := os.Getwd()
	if err != nil {
		return "", fmt.Errorf("get working directory: %w", err)
	}
	for ; directory != filepath.Dir(directory); directory = filepath.Dir(directory) {
		if _, err := os.Stat(filepath.Join(directory, "go.mod")); err == nil {
			return filepath.Dir(directory), nil
		}
	}
	return "", errors.New("the working directory is outside the Go module: run `go run ./dev` in server/")
}
