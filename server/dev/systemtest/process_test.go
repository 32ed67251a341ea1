package systemtest

import (
	"fmt"
	"io"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// waitTimeout only ends a test that would otherwise never end, so it allows for a busy machine.
const waitTimeout = 2 * time.Minute

func waitUntil(tb testing.TB, description string, condition func() bool) {
	tb.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(20 * time.Millisecond) {
		require.True(tb, time.Now().Before(deadline), "timeout while waiting until %s", description)
	}
}

// process is a running binary. It is killed when the test ends.
type process struct {
	tb      testing.TB
	command *exec.Cmd
	logPath string
	// metricsAddress is empty until the first readMetric.
	metricsAddress string
}

// startProcess runs the named binary, through launcher when that command is given.
func startProcess(tb testing.TB, name string, environment []string, launcher ...string) *process {
	tb.Helper()
	require.NoError(tb, buildBinaries())
	logFile, err := os.Create(filepath.Join(tb.TempDir(), name+".log"))
	require.NoError(tb, err)
	defer logFile.Close()

	arguments := slices.Concat(launcher, []string{filepath.Join(binaryDirectory, name)})
	command := exec.Command(arguments[0], arguments[1:]...)
	command.Env, command.Stderr = append(os.Environ(), environment...), logFile
	require.NoError(tb, command.Start())
	started := &process{tb: tb, command: command, logPath: logFile.Name()}
	tb.Cleanup(func() {
		started.kill()
		if tb.Failed() {
			const maxLogBytes = 3000
			output := started.readLog()
			tb.Logf("end of the %s log:\n%s", name, output[max(0, len(output)-maxLogBytes):])
		}
	})
	return started
}

// kill sends SIGKILL and waits. It does nothing to a process that has ended.
func (p *process) kill() {
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}

func (p *process) sendTerminationSignal() {
	require.NoError(p.tb, p.command.Process.Signal(syscall.SIGTERM))
}

func (p *process) readLog() string {
	content, err := os.ReadFile(p.logPath)
	require.NoError(p.tb, err)
	return string(content)
}

// getAddress returns the address that the named listener chose.
func (p *process) getAddress(listener string) string {
	pattern := regexp.MustCompile(`"listener":"` + listener + `","address":"([^"]+)"`)
	var match []string
	waitUntil(p.tb, "the "+listener+" listener starts", func() bool {
		match = pattern.FindStringSubmatch(p.readLog())
		return match != nil
	})
	return match[1]
}

// readMetric returns the value of a series, which is written as in Prometheus' text format.
func (p *process) readMetric(series string) float64 {
	if p.metricsAddress == "" {
		p.metricsAddress = p.getAddress("metrics")
	}
	response, err := http.Get("http://" + p.metricsAddress + "/metrics")
	require.NoError(p.tb, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(p.tb, err)

	_, remainder, _ := strings.Cut(string(content), "\n"+series+" ")
	text, _, _ := strings.Cut(remainder, "\n")
	value, err := strconv.ParseFloat(text, 64)
	require.NoError(p.tb, err, "series %s", series)
	return value
}

// waitForJob waits until a worker's job has had a run with the result "success" or "failure".
func (p *process) waitForJob(job, result string) {
	p.tb.Helper()
	series := fmt.Sprintf("offing_job_runs_total{result=%q,task=%q}", result, job)
	waitUntil(p.tb, series+" is positive", func() bool { return p.readMetric(series) > 0 })
}
