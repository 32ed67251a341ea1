package systemtest

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

type proxyMode int

const (
	forwardConnections proxyMode = iota
	closeConnections
	// ignoreConnections accepts and never answers, like a frozen server.
	ignoreConnections
)

// databaseProxy lets a test take PostgreSQL away from its processes without touching the server.
type databaseProxy struct {
	serverNetwork, serverAddress string

	mutex       sync.Mutex
	mode        proxyMode
	connections []net.Conn
}

// insertDatabaseProxy routes the processes that the deployment starts from now on through a proxy.
func insertDatabaseProxy(t *testing.T, system *deployment) *databaseProxy {
	t.Helper()
	settings, err := pgconn.ParseConfig(system.databaseURL)
	require.NoError(t, err)
	proxy := &databaseProxy{}
	proxy.serverNetwork, proxy.serverAddress = pgconn.NetworkAddress(settings.Host, settings.Port)

	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.setMode(closeConnections)
	})
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			proxy.handleConnection(client)
		}
	}()

	proxyURL := url.URL{
		Scheme: "postgres", User: url.UserPassword(settings.User, settings.Password),
		Host: listener.Addr().String(), Path: settings.Database,
	}
	system.databaseURL = proxyURL.String()
	return proxy
}

// setMode also closes the open connections.
func (p *databaseProxy) setMode(mode proxyMode) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.mode = mode
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

func (p *databaseProxy) handleConnection(client net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, client)
	switch p.mode {
	case closeConnections:
		_ = client.Close()
	case forwardConnections:
		server, err := net.Dial(p.serverNetwork, p.serverAddress)
		if err != nil {
			_ = client.Close()
			return
		}
		go copyUntilClosed(client, server)
		go copyUntilClosed(server, client)
	case ignoreConnections:
	}
}

func copyUntilClosed(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}
