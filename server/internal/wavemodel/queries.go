package wavemodel

import (
	"errors"
	"io/fs"
	"os"
	"slices"
	"time"
)

// The errors of the queries, besides ErrCorrupt.
var (
	ErrNoGrid       = errors.New("no model step is published yet")
	ErrNoCoverage   = errors.New("no model cell with data is within 35 km")
	ErrNoAtmosphere = errors.New("no atmosphere step is within 3 hours")
	ErrNoTexture    = errors.New("no such texture")
)

const maxAtmosphereTimeDifference = 3 * time.Hour

// Step describes a published step.
type Step struct {
	StepID
	HeightTexture TextureLayout
	WindTexture   TextureLayout
	// AvailableTimes is the valid time of every published step, oldest first.
	AvailableTimes []time.Time
}

// FindStep returns the step closest to a time, however far that is.
func (s *Store) FindStep(at time.Time) (Step, error) {
	s.stepsMutex.RLock()
	defer s.stepsMutex.RUnlock()
	if len(s.steps) == 0 {
		return Step{}, ErrNoGrid
	}
	step := s.steps[findClosestIndex(s.validTimes, at)]
	return Step{
		StepID:         step.id,
		HeightTexture:  getHeightTextureLayout(step.waves.geometry),
		WindTexture:    getWindTextureLayout(step.waves.geometry),
		AvailableTimes: slices.Clone(s.validTimes),
	}, nil
}

// ReadCell returns the nearest cell with data within 35 km, at the step closest to a time. That step can
// be far from the time after an outage, so check Cell.ValidTime where it matters.
func (s *Store) ReadCell(latitude, longitude float64, at time.Time) (Cell, error) {
	s.stepsMutex.RLock()
	defer s.stepsMutex.RUnlock()
	if len(s.steps) == 0 {
		return Cell{}, ErrNoGrid
	}
	step := s.steps[findClosestIndex(s.validTimes, at)]
	return step.readCell(newCellSearch(latitude, longitude), new(blockBuffer), new(cellStorage))
}

// ReadSeries returns the nearest cell with data at each step, oldest first, starting with the step closest
// to from. It leaves out steps that are corrupt or have no data there, and fails if that leaves none.
func (s *Store) ReadSeries(latitude, longitude float64, from time.Time) ([]Cell, error) {
	s.stepsMutex.RLock()
	defer s.stepsMutex.RUnlock()
	if len(s.steps) == 0 {
		return nil, ErrNoGrid
	}
	steps := s.steps[findClosestIndex(s.validTimes, from):]
	cells, storage := make([]Cell, 0, len(steps)), make([]cellStorage, len(steps))
	search, buffer := newCellSearch(latitude, longitude), new(blockBuffer)
	var lastErr error
	for index, step := range steps {
		if cell, err := step.readCell(search, buffer, &storage[index]); err != nil {
			lastErr = err
		} else {
			cells = append(cells, cell)
		}
	}
	if len(cells) == 0 {
		return nil, lastErr
	}
	return cells, nil
}

// ReadAtmosphere returns the weather at any position, on land too, from the closest step that has it.
func (s *Store) ReadAtmosphere(latitude, longitude float64, at time.Time) (Atmosphere, error) {
	s.stepsMutex.RLock()
	defer s.stepsMutex.RUnlock()
	var closest openStep
	closestDifference := maxAtmosphereTimeDifference
	for _, step := range s.steps {
		if difference := step.id.ValidTime.Sub(at).Abs(); step.weather != nil && difference <= closestDifference {
			closest, closestDifference = step, difference
		}
	}
	if closest.weather == nil {
		return Atmosphere{}, ErrNoAtmosphere
	}
	return closest.readAtmosphere(latitude, longitude)
}

// ReadTexture returns a PNG. Textures outlive their step, for clients that still hold the URL.
func (s *Store) ReadTexture(step StepID, name TextureName) ([]byte, error) {
	if !slices.Contains(textureNames, name) {
		return nil, ErrNoTexture
	}
	return s.directory.readTexture(step, name)
}

func (d versionDirectory) readTexture(step StepID, name TextureName) ([]byte, error) {
	content, err := os.ReadFile(d.getTexturePath(step, name))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, ErrNoTexture
	}
	if err != nil {
		return nil, err
	}
	return verifyChecksum(content, getTextureSeed(step, name))
}
