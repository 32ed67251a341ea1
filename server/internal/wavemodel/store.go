// Package wavemodel stores decoded wave model steps in a directory and answers point queries from them.
// One Writer publishes steps, and any number of Stores, in any process, read them.
package wavemodel

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"os"
	"slices"
	"sync"
	"time"
)

const refreshInterval = time.Second

// Store reads the published steps and follows changes to them. It is safe for concurrent use.
type Store struct {
	directory   versionDirectory
	logger      *slog.Logger
	stopPolling context.CancelFunc
	polling     sync.WaitGroup

	// refreshMutex serializes refreshes and guards openFiles and unreadablePaths.
	refreshMutex    sync.Mutex
	openFiles       map[string]*layerFile
	unreadablePaths map[string]bool

	// stepsMutex is held for reading during file reads, so that no file is closed while in use.
	stepsMutex sync.RWMutex
	steps      []openStep
	validTimes []time.Time
}

// openStep is the newest readable step for a valid time. weather may be nil.
type openStep struct {
	id             StepID
	waves, weather *layerFile
}

// OpenStore opens gridDirectory, which need not exist yet, and polls it until Close.
func OpenStore(gridDirectory string, logger *slog.Logger) (*Store, error) {
	store := &Store{directory: newVersionDirectory(gridDirectory), logger: logger, unreadablePaths: map[string]bool{}}
	if err := store.Refresh(); err != nil {
		return nil, err
	}
	ctx, cancel := context.WithCancel(context.Background())
	store.stopPolling = cancel
	store.polling.Go(func() { store.poll(ctx) })
	return store, nil
}

// Close stops polling and closes the files.
func (s *Store) Close() {
	s.stopPolling()
	s.polling.Wait()
	s.refreshMutex.Lock()
	defer s.refreshMutex.Unlock()
	s.replaceSteps(nil, nil)
}

func (s *Store) poll(ctx context.Context) {
	ticker := time.NewTicker(refreshInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			if err := s.Refresh(); err != nil {
				s.logger.Error("model store refresh failed", "error", err)
			}
		}
	}
}

// Refresh picks up changes now, without waiting for the next poll.
func (s *Store) Refresh() error {
	s.refreshMutex.Lock()
	defer s.refreshMutex.Unlock()
	for previousTimes := s.validTimes; ; {
		steps, openFiles, err := s.scanSteps()
		if err != nil {
			return err
		}
		// A scan misses an hour that the writer replaces meanwhile: the new step is not listed yet, and the old
		// one is already retired. So an hour is dropped only when two scans in a row lack it.
		validTimes := listValidTimes(steps)
		if containsAllTimes(validTimes, previousTimes) {
			s.replaceSteps(steps, openFiles)
			return nil
		}
		closeUnusedFiles(openFiles, s.openFiles)
		previousTimes = validTimes
	}
}

func (s *Store) scanSteps() ([]openStep, map[string]*layerFile, error) {
	ids, err := s.directory.listSteps()
	if err != nil {
		return nil, nil, fmt.Errorf("list model steps: %w", err)
	}
	var steps []openStep
	openFiles := map[string]*layerFile{}
	for _, id := range ids {
		if len(steps) > 0 && steps[len(steps)-1].id.ValidTime.Equal(id.ValidTime) {
			continue
		}
		if waves := s.loadLayer(id, WaveLayer, openFiles); waves != nil {
			steps = append(steps, openStep{id: id, waves: waves, weather: s.loadLayer(id, WeatherLayer, openFiles)})
		}
	}
	return steps, openFiles, nil
}

// loadLayer adds the layer to openFiles, reopening it only if it changed. It returns nil for a layer that
// is absent or unreadable.
func (s *Store) loadLayer(step StepID, layer Layer, openFiles map[string]*layerFile) *layerFile {
	path := s.directory.getLayerPath(step, layer)
	file := s.openFiles[path]
	info, err := os.Stat(path)
	if err == nil && (file == nil || !os.SameFile(info, file.info) || !info.ModTime().Equal(file.info.ModTime())) {
		file, err = openLayerFile(path, step, layer)
	}
	if err != nil {
		if !errors.Is(err, fs.ErrNotExist) && !s.unreadablePaths[path] {
			s.unreadablePaths[path] = true
			s.logger.Error("model layer is unreadable", "error", err)
		}
		return nil
	}
	delete(s.unreadablePaths, path)
	openFiles[path] = file
	return file
}

func (s *Store) replaceSteps(steps []openStep, openFiles map[string]*layerFile) {
	s.stepsMutex.Lock()
	s.steps, s.validTimes = steps, listValidTimes(steps)
	s.stepsMutex.Unlock()

	closeUnusedFiles(s.openFiles, openFiles)
	s.openFiles = openFiles
}

func closeUnusedFiles(files, usedFiles map[string]*layerFile) {
	for path, file := range files {
		if usedFiles[path] != file {
			file.close()
		}
	}
}

func listValidTimes(steps []openStep) []time.Time {
	validTimes := make([]time.Time, len(steps))
	for index, step := range steps {
		validTimes[index] = step.id.ValidTime
	}
	return validTimes
}

func containsAllTimes(times, required []time.Time) bool {
	return !slices.ContainsFunc(required, func(target time.Time) bool { return !slices.ContainsFunc(times, target.Equal) })
}
