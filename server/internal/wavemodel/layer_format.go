package wavemodel

import (
	"encoding/binary"
	"errors"
	"hash/crc32"
)

// A layer file is little-endian:
//
//	header   layerHeader, checksum
//	mask     one bit per cell, checksum
//	blocks   recordsPerBlock records (fewer in the last block), checksum
//
// A record is one uint16 code per field, and only cells with data have one. Every read verifies its block.
// The checksums of the mask and the blocks are seeded with the header's checksum and their own file offset,
// so intact bytes from another file or offset fail too.
const (
	formatVersion   = 1
	recordsPerBlock = 16
	checksumSize    = 4
	codeSize        = 2
)

// ErrCorrupt means that a stored file failed its checksum. The worker replaces it in its next pass.
var ErrCorrupt = errors.New("stored model data is corrupt")

var checksumTable = crc32.MakeTable(crc32.Castagnoli)

type layerHeader struct {
	FormatVersion, FieldCount uint32
	ColumnCount, RowCount     uint32
	West                      float64
	CycleUnix, ValidUnix      int64
}

func newLayerHeader(step StepID, fieldCount int, geometry Geometry) layerHeader {
	return layerHeader{
		FormatVersion: formatVersion, FieldCount: uint32(fieldCount),
		ColumnCount: uint32(geometry.ColumnCount), RowCount: uint32(geometry.RowCount), West: geometry.West,
		CycleUnix: step.CycleTime.Unix(), ValidUnix: step.ValidTime.Unix(),
	}
}

// appendChecksum appends the checksum of buffer[start:].
func appendChecksum(buffer []byte, start int, seed uint32) []byte {
	return binary.LittleEndian.AppendUint32(buffer, crc32.Update(seed, checksumTable, buffer[start:]))
}

// verifyChecksum returns section without its trailing checksum.
func verifyChecksum(section []byte, seed uint32) ([]byte, error) {
	payloadSize := len(section) - checksumSize
	if payloadSize <= 0 || crc32.Update(seed, checksumTable, section[:payloadSize]) != binary.LittleEndian.Uint32(section[payloadSize:]) {
		return nil, ErrCorrupt
	}
	return section[:payloadSize], nil
}

func encodeLayer(data LayerData, mask cellMask) ([]byte, error) {
	recordCount := mask.countRecords()
	header := newLayerHeader(data.Step, len(data.Planes), data.Geometry)
	blockSize := recordsPerBlock*len(data.Planes)*codeSize + checksumSize
	capacity := binary.Size(header) + binary.Size(mask.words) + 2*checksumSize + (recordCount/recordsPerBlock+1)*blockSize

	buffer, err := binary.Append(make([]byte, 0, capacity), binary.LittleEndian, header)
	if err != nil {
		return nil, err
	}
	seed := crc32.Checksum(buffer, checksumTable)
	buffer = appendChecksum(buffer, 0, 0)

	sectionStart := len(buffer)
	endSection := func() {
		buffer = appendChecksum(buffer, sectionStart, seed+uint32(sectionStart))
		sectionStart = len(buffer)
	}
	for _, word := range mask.words {
		buffer = binary.LittleEndian.AppendUint64(buffer, word)
	}
	endSection()

	writtenCount := 0
	for cellIndex := range data.Geometry.CellCount() {
		if !mask.has(cellIndex) {
			continue
		}
		for _, plane := range data.Planes {
			buffer = binary.LittleEndian.AppendUint16(buffer, plane[cellIndex])
		}
		if writtenCount++; writtenCount%recordsPerBlock == 0 || writtenCount == recordCount {
			endSection()
		}
	}
	return buffer, nil
}

// record is the stored values of one cell.
type record struct {
	firstField Field
	codes      []byte
}

func (r record) getCode(field Field) uint16 {
	return binary.LittleEndian.Uint16(r.codes[(field-r.firstField)*codeSize:])
}

// has is false for the gust of a wave file that has none yet.
func (r record) has(field Field) bool {
	return int(field-r.firstField)*codeSize < len(r.codes) && r.getCode(field) != missingCode
}

func (r record) get(field Field) float64 { return field.decode(r.getCode(field)) }

// getOptional stores the field's value in destination and returns destination, or nil if the field has no value.
func (r record) getOptional(field Field, destination *float64) *float64 {
	if !r.has(field) {
		return nil
	}
	*destination = r.get(field)
	return destination
}
