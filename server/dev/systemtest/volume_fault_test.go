package systemtest

import (
	"bufio"
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// mountSmallVolume returns a directory on a tmpfs in a mount namespace of its own, which needs no
// privileges and disappears with the process that holds it.
func mountSmallVolume(t *testing.T, sizeBytes int) string {
	t.Helper()
	mountPoint := t.TempDir()
	script := fmt.Sprintf(`mount -t tmpfs -o size=%d tmpfs "$0" && echo mounted && exec cat`, sizeBytes)
	holder := exec.Command("unshare", "--map-root-user", "--mount", "sh", "-c", script, mountPoint)
	input, err := holder.StdinPipe()
	require.NoError(t, err)
	output, err := holder.StdoutPipe()
	require.NoError(t, err)
	t.Cleanup(func() {
		_ = input.Close()
		_ = holder.Wait()
	})
	if holder.Start() != nil || !bufio.NewScanner(output).Scan() {
		t.Skip("a full volume needs Linux user namespaces")
	}
	return fmt.Sprintf("/proc/%d/root%s", holder.Process.Pid, mountPoint)
}

func TestFullVolumeKeepsTheLastGridUntilSpaceReturns(t *testing.T) {
	t.Parallel()
	const volumeBytes, remainingBytes = 8 << 20, 64 << 10
	system := newDeployment(t)
	system.gridDirectory = mountSmallVolume(t, volumeBytes)
	storeOlderCycle(t, system)
	fillerPath := filepath.Join(system.gridDirectory, "filler")
	require.ErrorIs(t, os.WriteFile(fillerPath, make([]byte, volumeBytes), 0o600), syscall.ENOSPC)
	filler, err := os.Stat(fillerPath)
	require.NoError(t, err)
	// This leaves room for part of a step.
	require.NoError(t, os.Truncate(fillerPath, filler.Size()-remainingBytes))

	worker := system.startWorker()
	worker.waitForJob("model", "failure")
	api := system.startAPI()
	requireCompleteLayer(t, api)
	waitUntil(t, "the worker logs the cause", func() bool { return strings.Contains(worker.readLog(), syscall.ENOSPC.Error()) })

	require.NoError(t, os.Remove(fillerPath))
	waitForNewerCycle(t, api)
}

func flipBits(content []byte, firstOffset int) []byte {
	for offset := firstOffset; offset < len(content); offset += 97 {
		content[offset] ^= 1
	}
	return content
}

func TestCorruptFileIsNeverServedAndIsReplaced(t *testing.T) {
	t.Parallel()
	for name, corruption := range map[string]struct {
		fileName string
		corrupt  func([]byte) []byte
	}{
		"flipped bits in a layer":   {"waves.layer", func(content []byte) []byte { return flipBits(content, len(content)/2) }},
		"truncated layer":           {"waves.layer", func(content []byte) []byte { return content[:len(content)/2] }},
		"zeroed layer":              {"waves.layer", func(content []byte) []byte { return make([]byte, len(content)) }},
		"flipped bits in a texture": {"height.png", func(content []byte) []byte { return flipBits(content, 100) }},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			system := newDeployment(t)
			system.nomads.setHandler(getOlderCycleStub())
			storeOlderCycle(t, system)
			api := system.startAPI()
			paths, err := filepath.Glob(filepath.Join(system.gridDirectory, "*", "*", corruption.fileName))
			require.NoError(t, err)
			for _, path := range paths {
				content, err := os.ReadFile(path)
				require.NoError(t, err)
				require.NoError(t, os.WriteFile(path, corruption.corrupt(content), 0o600))
			}

			layer := readWaveLayer(api)
			assert.NotEmpty(t, layer.errorStatus)
			for name, status := range layer.errorStatus {
				assert.Equal(t, http.StatusServiceUnavailable, status, name)
			}
			for name, actual := range layer.values {
				assert.Equal(t, getReference(t).layer.values[name], actual, name)
			}

			system.completeJob("model")
			// Until the API has noticed every replaced file, it answers a missing hour with the closest step.
			waitUntil(t, "the API serves the replaced files", func() bool {
				return assert.ObjectsAreEqual(getReference(t).layer.values, readWaveLayer(api).values)
			})
			requireCompleteLayer(t, api)
		})
	}
}
