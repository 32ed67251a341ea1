package systemtest

import (
	"bufio"
	"encoding/json"
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func sendRawRequest(t *testing.T, api apiProcess, text string) net.Conn {
	t.Helper()
	connection, err := net.Dial("tcp", api.address)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.SetDeadline(time.Now().Add(waitTimeout)))
	_, err = io.WriteString(connection, text)
	require.NoError(t, err)
	return connection
}

func formatPostHeaders(contentLength int, extraLines ...string) string {
	return fmt.Sprintf("POST /reports HTTP/1.1\r\nHost: offing\r\nContent-Type: application/json\r\nContent-Length: %d\r\n%s\r\n",
		contentLength, strings.Join(extraLines, ""))
}

func TestSlowClientsAreDisconnected(t *testing.T) {
	t.Parallel()
	api := newDeployment(t).startAPI()
	connections := map[string]net.Conn{
		"no request":         sendRawRequest(t, api, ""),
		"incomplete headers": sendRawRequest(t, api, "GET /healthz HTTP/1.1\r\nHost: offing\r\n"),
		"incomplete body":    sendRawRequest(t, api, formatPostHeaders(200)+`{"lat":`),
		"trickled body":      sendRawRequest(t, api, formatPostHeaders(4000)),
	}
	go func() {
		for err := error(nil); err == nil; time.Sleep(500 * time.Millisecond) {
			_, err = io.WriteString(connections["trickled body"], " ")
		}
	}()

	assert.Equal(t, http.StatusOK, api.Get("/healthz").Status)
	for name, connection := range connections {
		_, err := io.Copy(io.Discard, connection)
		assert.NotErrorIs(t, err, os.ErrDeadlineExceeded, name)
	}
}

func readStatus(t *testing.T, reader *bufio.Reader) int {
	t.Helper()
	response, err := http.ReadResponse(reader, nil)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestOversizedURLIsRefused(t *testing.T) {
	t.Parallel()
	request := "GET /cell?lat=" + strings.Repeat("1", 24<<10) + " HTTP/1.1\r\nHost: offing\r\n\r\n"

	connection := sendRawRequest(t, newDeployment(t).startAPI(), request)

	assert.Equal(t, http.StatusRequestHeaderFieldsTooLarge, readStatus(t, bufio.NewReader(connection)))
}

func TestShutdownCompletesARequestInProgress(t *testing.T) {
	t.Parallel()
	system := newDeployment(t)
	insertShoreline(system)
	api := system.startAPI()
	body, err := json.Marshal(newSubmission())
	require.NoError(t, err)
	connection := sendRawRequest(t, api, formatPostHeaders(len(body), "Expect: 100-continue\r\n"))
	reader := bufio.NewReader(connection)
	require.Equal(t, http.StatusContinue, readStatus(t, reader))

	api.sendTerminationSignal()
	waitUntil(t, "the listener closes", func() bool {
		probe, err := net.Dial("tcp", api.address)
		return err != nil || probe.Close() != nil
	})
	_, err = connection.Write(body)
	require.NoError(t, err)

	assert.Equal(t, http.StatusCreated, readStatus(t, reader))
	assert.NoError(t, api.command.Wait())
}

// postForwardedReports starts an API that allows one report per address, and posts one from a new
// device for each X-Forwarded-For value.
func postForwardedReports(t *testing.T, trustedProxies string, forwardedFor ...string) (statuses []int) {
	t.Helper()
	system := newDeployment(t)
	insertShoreline(system)
	api := system.startAPI("REPORT_RATE_LIMIT_PER_IP=1", "TRUSTED_PROXIES="+trustedProxies)
	for index, addresses := range forwardedFor {
		forgedAddress := fmt.Sprintf("203.0.113.%d", index+1)
		statuses = append(statuses, api.Send(http.MethodPost, "/reports", newSubmission(), map[string]string{
			"X-Forwarded-For": addresses, "X-Real-IP": forgedAddress, "CF-Connecting-IP": forgedAddress, "Forwarded": "for=" + forgedAddress,
		}).Status)
	}
	return statuses
}

func TestForgedForwardingHeadersDoNotLiftTheAddressLimit(t *testing.T) {
	t.Parallel()
	statuses := postForwardedReports(t, "", "192.0.2.1", "192.0.2.2")

	assert.Equal(t, []int{http.StatusCreated, http.StatusTooManyRequests}, statuses)
}

func TestForgedAddressBeforeATrustedProxyDoesNotLiftTheAddressLimit(t *testing.T) {
	t.Parallel()
	statuses := postForwardedReports(t, "127.0.0.0/8", "192.0.2.1, 198.51.100.7", "192.0.2.2, 198.51.100.7")

	assert.Equal(t, []int{http.StatusCreated, http.StatusTooManyRequests}, statuses)
}

func TestClientsOfATrustedProxyHaveSeparateLimits(t *testing.T) {
	t.Parallel()
	statuses := postForwardedReports(t, "127.0.0.0/8", "192.0.2.1", "192.0.2.2")

	assert.Equal(t, []int{http.StatusCreated, http.StatusCreated}, statuses)
}
