package geodata

import (
	"cmp"
	"encoding/binary"
	"fmt"
	"slices"
)

// This file writes version 3 of the PMTiles format: https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md
// GDAL gained a writer only in 3.8, and go-pmtiles would add three cloud providers' SDKs to the server's module.

const (
	// Every zoom level up to 8 fits in 22 leaves of this size, so the root directory stays far below its 16 kB limit.
	leafEntryCount  = 4096
	compressionGzip = 2
	tileTypeMVT     = 1
)

type tile struct {
	id      uint64
	content []byte
}

// directoryEntry locates runLength consecutive tiles with the same content, or a leaf directory when runLength is 0.
type directoryEntry struct {
	tileID, runLength, offset, length uint64
}

type section struct {
	Offset, Length uint64
}

type archiveHeader struct {
	Magic                                          [7]byte
	Version                                        uint8
	Root, Metadata, Leaves, TileData               section
	TileCount, EntryCount, ContentCount            uint64
	IsClustered                                    bool
	InternalCompression, TileCompression, TileType uint8
	MinZoom, MaxZoom                               uint8
	// Bounds is west, south, east and north, in units of 1e-7 degrees.
	Bounds     [4]int32
	CenterZoom uint8
	Center     [2]int32
}

// computeTileID numbers the tiles by zoom level, and within a level along a Hilbert curve.
func computeTileID(zoom int, x, y uint64) uint64 {
	size := uint64(1) << zoom
	id := (size*size - 1) / 3
	for half := size / 2; half > 0; half /= 2 {
		column, row := x/half, y/half
		id += half * half * (3*column ^ row)
		x, y = x%half, y%half
		if row == 0 {
			if column == 1 {
				x, y = half-1-x, half-1-y
			}
			x, y = y, x
		}
	}
	return id
}

func encodeArchive(tiles []tile, metadataJSON string) ([]byte, error) {
	entries, tileData, contentCount, err := packTiles(tiles)
	if err != nil {
		return nil, fmt.Errorf("compress tiles: %w", err)
	}
	root, leaves, err := encodeDirectories(entries)
	if err != nil {
		return nil, fmt.Errorf("compress directories: %w", err)
	}
	metadata, err := compress([]byte(metadataJSON))
	if err != nil {
		return nil, fmt.Errorf("compress metadata: %w", err)
	}

	header := archiveHeader{
		Magic: [7]byte([]byte("PMTiles")), Version: 3,
		TileCount: uint64(len(tiles)), EntryCount: uint64(len(entries)), ContentCount: uint64(contentCount),
		IsClustered: true, InternalCompression: compressionGzip, TileCompression: compressionGzip, TileType: tileTypeMVT,
		MaxZoom: maxTileZoom, Bounds: [4]int32{-180e7, -85.0511e7, 180e7, 85.0511e7},
	}
	archive := make([]byte, binary.Size(header))
	archive, header.Root = appendSection(archive, root)
	archive, header.Metadata = appendSection(archive, metadata)
	archive, header.Leaves = appendSection(archive, leaves)
	archive, header.TileData = appendSection(archive, tileData)
	_, err = binary.Encode(archive, binary.LittleEndian, header)
	return archive, err
}

func appendSection(buffer, content []byte) ([]byte, section) {
	return append(buffer, content...), section{Offset: uint64(len(buffer)), Length: uint64(len(content))}
}

// packTiles stores each distinct content once. Most tiles are the same square of land.
func packTiles(tiles []tile) (entries []directoryEntry, tileData []byte, contentCount int, err error) {
	slices.SortFunc(tiles, func(first, second tile) int { return cmp.Compare(first.id, second.id) })
	sectionByContent := map[string]section{}
	for _, tile := range tiles {
		stored, isStored := sectionByContent[string(tile.content)]
		if !isStored {
			compressed, err := compress(tile.content)
			if err != nil {
				return nil, nil, 0, err
			}
			tileData, stored = appendSection(tileData, compressed)
			sectionByContent[string(tile.content)] = stored
		}
		last := len(entries) - 1
		if last >= 0 && entries[last].offset == stored.Offset && entries[last].tileID+entries[last].runLength == tile.id {
			entries[last].runLength++
		} else {
			entries = append(entries, directoryEntry{tileID: tile.id, runLength: 1, offset: stored.Offset, length: stored.Length})
		}
	}
	return entries, tileData, len(sectionByContent), nil
}

func encodeDirectories(entries []directoryEntry) (root, leaves []byte, err error) {
	var rootEntries []directoryEntry
	for leafEntries := range slices.Chunk(entries, leafEntryCount) {
		leaf, err := encodeDirectory(leafEntries)
		if err != nil {
			return nil, nil, err
		}
		var stored section
		leaves, stored = appendSection(leaves, leaf)
		rootEntries = append(rootEntries, directoryEntry{tileID: leafEntries[0].tileID, offset: stored.Offset, length: stored.Length})
	}
	root, err = encodeDirectory(rootEntries)
	return root, leaves, err
}

func encodeDirectory(entries []directoryEntry) ([]byte, error) {
	var tileIDs, runLengths, lengths, offsets []byte
	var previous directoryEntry
	for index, entry := range entries {
		tileIDs = binary.AppendUvarint(tileIDs, entry.tileID-previous.tileID)
		runLengths = binary.AppendUvarint(runLengths, entry.runLength)
		lengths = binary.AppendUvarint(lengths, entry.length)
		// 0 means directly after the previous entry, so other offsets are stored plus one.
		if index > 0 && entry.offset == previous.offset+previous.length {
			offsets = append(offsets, 0)
		} else {
			offsets = binary.AppendUvarint(offsets, entry.offset+1)
		}
		previous = entry
	}
	entryCount := binary.AppendUvarint(nil, uint64(len(entries)))
	return compress(slices.Concat(entryCount, tileIDs, runLengths, lengths, offsets))
}
