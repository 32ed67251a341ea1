package geodata

import (
	"bytes"
	"compress/gzip"
	"encoding/binary"
	"io"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func decompress(t *testing.T, compressed []byte) []byte {
	t.Helper()
	reader, err := gzip.NewReader(bytes.NewReader(compressed))
	require.NoError(t, err)
	content, err := io.ReadAll(reader)
	require.NoError(t, err)
	return content
}

// findEntry returns the last entry of the directory that starts at or before tileID.
func findEntry(t *testing.T, directory []byte, tileID uint64) (found directoryEntry) {
	t.Helper()
	var values []uint64
	for reader := bytes.NewReader(decompress(t, directory)); reader.Len() > 0; {
		value, err := binary.ReadUvarint(reader)
		require.NoError(t, err)
		values = append(values, value)
	}
	count, columns := values[0], values[1:]
	for index := range count {
		entry := directoryEntry{
			tileID: found.tileID + columns[index], runLength: columns[count+index],
			length: columns[2*count+index], offset: found.offset + found.length,
		}
		if storedOffset := columns[3*count+index]; storedOffset > 0 {
			entry.offset = storedOffset - 1
		}
		if entry.tileID > tileID {
			break
		}
		found = entry
	}
	return found
}

// readTile returns nil for a tile that the archive lacks. It uses the header offsets that the specification gives.
func readTile(t *testing.T, archive []byte, tileID uint64) []byte {
	t.Helper()
	getSection := func(headerOffset int) []byte {
		offset, length := binary.LittleEndian.Uint64(archive[headerOffset:]), binary.LittleEndian.Uint64(archive[headerOffset+8:])
		return archive[offset:][:length]
	}
	leaf := findEntry(t, getSection(8), tileID)
	entry := findEntry(t, getSection(40)[leaf.offset:][:leaf.length], tileID)
	if tileID >= entry.tileID+entry.runLength {
		return nil
	}
	return decompress(t, getSection(56)[entry.offset:][:entry.length])
}

func TestComputeTileIDMatchesTheSpecificationExamples(t *testing.T) {
	actual := []uint64{
		computeTileID(0, 0, 0), computeTileID(1, 0, 0), computeTileID(1, 0, 1), computeTileID(1, 1, 1),
		computeTileID(1, 1, 0), computeTileID(2, 0, 0), computeTileID(12, 3423, 1763),
	}

	assert.Equal(t, []uint64{0, 1, 2, 3, 4, 5, 19078479}, actual)
}

func TestEncodeArchiveSpansLeafDirectories(t *testing.T) {
	var tiles []tile
	for id := range uint64(leafEntryCount + 10) {
		tiles = append(tiles, tile{id: id, content: []byte(strconv.Itoa(int(id % 7)))})
	}

	archive, err := encodeArchive(tiles, "{}")

	require.NoError(t, err)
	assert.Equal(t, "6", string(readTile(t, archive, leafEntryCount+5)))
}

func TestEncodeArchiveKeepsAGapBetweenEqualTiles(t *testing.T) {
	land := []byte("land")

	archive, err := encodeArchive([]tile{{0, land}, {1, land}, {3, land}}, "{}")

	require.NoError(t, err)
	actual := [][]byte{readTile(t, archive, 1), readTile(t, archive, 2), readTile(t, archive, 3)}
	assert.Equal(t, [][]byte{land, nil, land}, actual)
}

func TestPackTilesStoresEqualContentOnce(t *testing.T) {
	entries, _, _, err := packTiles([]tile{{0, []byte("land")}, {1, []byte("coast")}, {2, []byte("land")}})

	require.NoError(t, err)
	assert.Equal(t, entries[0].offset, entries[2].offset)
}
