package wavemodel

import (
	"cmp"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"time"
)

// versionDirectory holds a directory for each step. Its name carries the format version, so a binary
// never opens files of another format.
type versionDirectory string

func newVersionDirectory(gridDirectory string) versionDirectory {
	return versionDirectory(filepath.Join(gridDirectory, fmt.Sprintf("v%d", formatVersion)))
}

func (d versionDirectory) getStepPath(step StepID) string {
	return filepath.Join(string(d), step.String())
}

func (d versionDirectory) getLayerPath(step StepID, layer Layer) string {
	return filepath.Join(d.getStepPath(step), layer.Name+".layer")
}

func (d versionDirectory) getTexturePath(step StepID, name TextureName) string {
	return filepath.Join(d.getStepPath(step), string(name))
}

// listSteps returns every step directory, by valid time and then newest cycle first.
func (d versionDirectory) listSteps() ([]StepID, error) {
	entries, err := os.ReadDir(string(d))
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, err
	}
	var steps []StepID
	for _, entry := range entries {
		cycleHour, validHour, _ := strings.Cut(entry.Name(), "-")
		if step, err := ParseStepID(cycleHour, validHour); err == nil {
			steps = append(steps, step)
		}
	}
	slices.SortFunc(steps, func(a, b StepID) int {
		return cmp.Or(a.ValidTime.Compare(b.ValidTime), b.CycleTime.Compare(a.CycleTime))
	})
	return steps, nil
}

// findClosestIndex returns the index of the time closest to target, the later one on a tie. times is
// sorted and not empty.
func findClosestIndex(times []time.Time, target time.Time) int {
	next, _ := slices.BinarySearchFunc(times, target, time.Time.Compare)
	if next == len(times) || (next > 0 && target.Sub(times[next-1]) < times[next].Sub(target)) {
		return next - 1
	}
	return next
}
