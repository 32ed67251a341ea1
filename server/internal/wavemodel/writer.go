package wavemodel

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"syscall"

	"golang.org/x/sync/errgroup"
)

// MaxStoreBytes is the most that the store ever occupies, files being written included.
const MaxStoreBytes = 3_000_000_000

// The errors of the writer.
var (
	ErrLocked     = errors.New("another writer holds the model store")
	ErrStoreFull  = errors.New("the model store is at its size limit")
	ErrEmptyLayer = errors.New("the layer has no cell with data")
)

// Writer changes the store. A file lock admits one at a time, and the kernel releases it when the process dies.
type Writer struct {
	directory        versionDirectory
	stagingDirectory string
	lockFile         *os.File
}

// OpenWriter locks the store and deletes the partial files of a writer that was killed.
func OpenWriter(gridDirectory string) (*Writer, error) {
	directory := newVersionDirectory(gridDirectory)
	if err := os.MkdirAll(string(directory), 0o755); err != nil {
		return nil, err
	}
	lockFile, err := os.OpenFile(filepath.Join(gridDirectory, "writer.lock"), os.O_CREATE|os.O_RDWR, 0o644)
	if err != nil {
		return nil, err
	}
	writer := &Writer{
		directory:        directory,
		stagingDirectory: filepath.Join(string(directory), "staging"), lockFile: lockFile,
	}
	err = syscall.Flock(int(lockFile.Fd()), syscall.LOCK_EX|syscall.LOCK_NB)
	if errors.Is(err, syscall.EWOULDBLOCK) {
		err = ErrLocked
	}
	if err == nil {
		err = os.RemoveAll(writer.stagingDirectory)
	}
	if err != nil {
		return nil, errors.Join(err, lockFile.Close())
	}
	return writer, nil
}

// Close releases the lock.
func (w *Writer) Close() error { return w.lockFile.Close() }

// pendingFile is a file's destination and content.
type pendingFile struct {
	path    string
	content []byte
}

// Publish stores a layer, and the textures with a wave layer. It replaces the files of the same step.
func (w *Writer) Publish(data LayerData) error {
	if err := data.Geometry.Validate(); err != nil {
		return err
	}
	mask := buildCellMask(data.Geometry.CellCount(), data.Planes[:data.Layer.requiredFieldCount])
	if mask.countRecords() == 0 {
		return ErrEmptyLayer
	}
	if data.Layer == GustLayer {
		return w.addGust(data)
	}

	var layer, height, wind []byte
	var group errgroup.Group
	group.Go(func() (err error) { layer, err = encodeLayer(data, mask); return err })
	if data.Layer == WaveLayer {
		group.Go(func() (err error) {
			height, err = encodeTexture(data.Step, HeightTexture, drawHeightTexture(data, mask))
			return err
		})
		group.Go(func() (err error) {
			wind, err = encodeTexture(data.Step, WindTexture, drawWindTexture(data, mask))
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return err
	}

	var files []pendingFile
	if data.Layer == WaveLayer {
		files = []pendingFile{
			{w.directory.getTexturePath(data.Step, HeightTexture), height},
			{w.directory.getTexturePath(data.Step, WindTexture), wind},
		}
	}
	// Readers see a step once its wave layer exists, so the layer goes last.
	return w.commitFiles(append(files, pendingFile{w.directory.getLayerPath(data.Step, data.Layer), layer}))
}

// commitFiles writes and syncs all the files before it renames them into place, in order.
func (w *Writer) commitFiles(files []pendingFile) (err error) {
	if err := w.checkSizeLimit(files); err != nil {
		return err
	}
	if err := os.MkdirAll(w.stagingDirectory, 0o755); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(w.stagingDirectory)) }()

	getStagingPath := func(file pendingFile) string { return filepath.Join(w.stagingDirectory, filepath.Base(file.path)) }
	for _, file := range files {
		if err := writeSyncedFile(getStagingPath(file), file.content); err != nil {
			return err
		}
	}
	stepPath := filepath.Dir(files[0].path)
	if err := os.MkdirAll(stepPath, 0o755); err != nil {
		return err
	}
	for _, file := range files {
		if err := os.Rename(getStagingPath(file), file.path); err != nil {
			return err
		}
	}
	return nil
}

func (w *Writer) checkSizeLimit(files []pendingFile) error {
	var totalBytes int64
	for _, file := range files {
		totalBytes += int64(len(file.content))
	}
	err := filepath.WalkDir(string(w.directory), func(_ string, entry fs.DirEntry, err error) error {
		if err != nil {
			return err
		}
		info, err := entry.Info()
		if err == nil {
			totalBytes += info.Size()
		}
		return err
	})
	if err == nil && totalBytes > MaxStoreBytes {
		return fmt.Errorf("%w of %d bytes", ErrStoreFull, int64(MaxStoreBytes))
	}
	return err
}

func writeSyncedFile(path string, content []byte) error {
	file, err := os.Create(path)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}
