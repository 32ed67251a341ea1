package systemtest

import (
	"bytes"
	"cmp"
	"encoding/json"
	"fmt"
	"io"
	"io/fs"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

const connectionCount = 16

// workload is a list of requests to one endpoint, stored for testdata/requests.lua.
type workload struct {
	name, path string
}

func newWorkload(b *testing.B, name string, requestLines []string) workload {
	b.Helper()
	require.NotEmpty(b, requestLines, name)
	path := filepath.Join(b.TempDir(), "requests.tsv")
	require.NoError(b, os.WriteFile(path, []byte(strings.Join(requestLines, "\n")), 0o600))
	return workload{name: name, path: path}
}

// newGetWorkload requests targetFormat with each argument in place of its %s.
func newGetWorkload(b *testing.B, name, targetFormat string, arguments []string) workload {
	b.Helper()
	lines := make([]string, len(arguments))
	for index, argument := range arguments {
		lines[index] = "GET\t" + fmt.Sprintf(targetFormat, argument) + "\t"
	}
	return newWorkload(b, name, lines)
}

type loadResult struct {
	RequestCount, ErrorCount, ByteCount float64
	Seconds, P99Microseconds            float64
	cpuSeconds, residentBytes           float64
}

func (r loadResult) getRate() float64 { return r.RequestCount / r.Seconds }

func (r loadResult) getCPUMicroseconds() float64 { return r.cpuSeconds * 1e6 / r.RequestCount }

func (r loadResult) getResponseBytes() float64 { return r.ByteCount / r.RequestCount }

// runLoad saturates the API with a workload, from one wrk thread.
func runLoad(api apiProcess, load workload, seconds int) loadResult {
	cpuSecondsBefore := api.readMetric("process_cpu_seconds_total")
	output, err := exec.Command("wrk", "--threads=1", fmt.Sprint("--connections=", connectionCount), fmt.Sprint("--duration=", seconds),
		"--script=testdata/requests.lua", "http://"+api.address, "--", load.path, seededDeleteToken).Output()
	require.NoError(api.tb, err, "the benchmark needs wrk")

	var result loadResult
	require.NoError(api.tb, json.Unmarshal(output[bytes.LastIndexByte(output, '{'):], &result))
	result.cpuSeconds = api.readMetric("process_cpu_seconds_total") - cpuSecondsBefore
	result.residentBytes = api.readMetric("process_resident_memory_bytes")
	return result
}

// runInterleaved runs the workloads in turn several times, so that a disturbance of the machine
// affects them alike, and returns each one's run with the median rate.
func runInterleaved(api apiProcess, gridDirectory string, loads []workload) []loadResult {
	const roundCount = 3
	runs := make([][]loadResult, len(loads))
	for range roundCount {
		warmPageCache(api.tb, gridDirectory)
		for index, load := range loads {
			runs[index] = append(runs[index], runLoad(api, load, 1))
		}
	}
	medians := make([]loadResult, len(loads))
	for index, results := range runs {
		slices.SortFunc(results, func(a, b loadResult) int { return cmp.Compare(a.getRate(), b.getRate()) })
		medians[index] = results[roundCount/2]
	}
	return medians
}

// warmPageCache reads every file in directory, as the worker's checksum pass does. Some virtual machines evict
// idle pages within a minute, and /forecast would then measure the disk.
func warmPageCache(tb testing.TB, directory string) {
	tb.Helper()
	files := os.DirFS(directory)
	require.NoError(tb, fs.WalkDir(files, ".", func(path string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		file, err := files.Open(path)
		if err != nil {
			return err
		}
		defer file.Close()
		_, err = io.Copy(io.Discard, file)
		return err
	}))
}
