package systemtest

import (
	"fmt"
	"io/fs"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"sync"
	"testing"
)

const moduleDirectory = "../.."

var binaryDirectory string

func TestMain(m *testing.M) {
	var err error
	if binaryDirectory, err = os.MkdirTemp("", "offing-systemtest-"); err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(binaryDirectory)
	m.Run()
}

var buildBinaries = sync.OnceValue(func() error {
	// go test reuses a result until a file that the test itself read changes, and it does not see
	// the files that go build reads.
	if err := filepath.WalkDir(moduleDirectory, func(_ string, _ fs.DirEntry, err error) error { return err }); err != nil {
		return err
	}
	command := exec.Command("go", "build", "-buildvcs=false", "-o", binaryDirectory, "./cmd/api", "./cmd/worker")
	command.Dir = moduleDirectory
	if output, err := command.CombinedOutput(); err != nil {
		return fmt.Errorf("go build: %w\n%s", err, output)
	}
	return nil
})
