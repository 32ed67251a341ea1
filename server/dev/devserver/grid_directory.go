package devserver

import (
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
)

// advancedSubdirectory holds the model steps while the clock is advanced. The worker prunes and
// supersedes steps there, and the mode's own subdirectory stays as it was for the next reset.
const advancedSubdirectory = "advanced"

// deleteGridSubdirectories deletes only the named subdirectories, since the user chooses gridDirectory.
func deleteGridSubdirectories(gridDirectory string, names ...dataMode) error {
	for _, name := range names {
		if err := os.RemoveAll(filepath.Join(gridDirectory, string(name))); err != nil {
			return fmt.Errorf("delete model steps: %w", err)
		}
	}
	return nil
}

// linkDirectory copies a tree as hard links, which is safe because the store replaces files and never edits them.
func linkDirectory(source, destination string) error {
	return fs.WalkDir(os.DirFS(source), ".", func(path string, entry fs.DirEntry, err error) error {
		if err != nil {
			return err
		}
		if entry.IsDir() {
			return os.MkdirAll(filepath.Join(destination, path), 0o755)
		}
		return os.Link(filepath.Join(source, path), filepath.Join(destination, path))
	})
}
