package wavemodel

import (
	"cmp"
	"errors"
	"io"
	"io/fs"
	"os"
	"slices"
	"time"
)

// textureRetention keeps the URLs of a retired step working for clients and caches that still hold them.
const textureRetention = 6 * time.Hour

// IsIntact reads a whole layer, and the textures with a wave layer, and checks every checksum.
func (w *Writer) IsIntact(step StepID, layer Layer) bool {
	if layer == GustLayer {
		return w.hasGust(step)
	}
	file, err := openLayerFile(w.directory.getLayerPath(step, layer), step, layer)
	if err != nil {
		return false
	}
	defer file.close()
	if layer == WaveLayer {
		for _, name := range textureNames {
			if _, err := w.directory.readTexture(step, name); err != nil {
				return false
			}
		}
	}
	return file.copyRecords(io.Discard) == nil
}

// ListSteps returns the steps that have a directory for a valid time, intact or not, newest cycle first.
func (w *Writer) ListSteps(validTime time.Time) ([]StepID, error) {
	steps, err := w.directory.listSteps()
	return slices.DeleteFunc(steps, func(step StepID) bool { return !step.ValidTime.Equal(validTime) }), err
}

// Retire deletes a step's layers. Its textures stay until Prune finds them expired.
func (w *Writer) Retire(step StepID, now time.Time) error {
	for _, layer := range storedLayers {
		err := os.Remove(w.directory.getLayerPath(step, layer))
		if err == nil {
			// The directory's modification time records when the step was retired.
			err = os.Chtimes(w.directory.getStepPath(step), now, now)
		}
		if err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}

// Prune retires the steps that are valid before earliest or after latest, and deletes expired textures.
// It always keeps the intact step closest to now, because old data with its age is better than none.
func (w *Writer) Prune(now, earliest, latest time.Time) error {
	steps, err := w.directory.listSteps()
	if err != nil {
		return err
	}
	slices.SortStableFunc(steps, func(a, b StepID) int {
		return cmp.Compare(a.ValidTime.Sub(now).Abs(), b.ValidTime.Sub(now).Abs())
	})
	closestIntactIndex := slices.IndexFunc(steps, func(step StepID) bool { return w.IsIntact(step, WaveLayer) })
	for index, step := range steps {
		// With no intact step, a partly readable one is the best there is.
		isProtected := closestIntactIndex < 0 || index == closestIntactIndex
		if !isProtected && (step.ValidTime.Before(earliest) || step.ValidTime.After(latest)) {
			if err := w.Retire(step, now); err != nil {
				return err
			}
		}
		if err := w.deleteIfExpired(step, now); err != nil {
			return err
		}
	}
	return nil
}

func (w *Writer) deleteIfExpired(step StepID, now time.Time) error {
	if _, err := os.Stat(w.directory.getLayerPath(step, WaveLayer)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	info, err := os.Stat(w.directory.getStepPath(step))
	if err != nil || now.Sub(info.ModTime()) < textureRetention {
		return err
	}
	return os.RemoveAll(w.directory.getStepPath(step))
}
