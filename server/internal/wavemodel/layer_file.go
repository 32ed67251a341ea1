package wavemodel

import (
	"bufio"
	"encoding/binary"
	"errors"
	"fmt"
	"hash/crc32"
	"io"
	"os"
)

// maxBlockSize is the size of a block of the widest file, the waves with their gust.
const maxBlockSize = recordsPerBlock*int(WindGust+1)*codeSize + checksumSize

// blockBuffer receives a block. One buffer serves all the reads of a request.
type blockBuffer [maxBlockSize]byte

// layerFile is an open layer. It holds the mask in memory and reads records on demand, so the page cache,
// not the process, holds the data.
type layerFile struct {
	file         *os.File
	info         os.FileInfo
	layer        Layer
	hasGust      bool
	geometry     Geometry
	mask         cellMask
	seed         uint32
	blocksOffset int
}

func openLayerFile(path string, step StepID, layer Layer) (*layerFile, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	opened := &layerFile{file: file, layer: layer}
	if opened.info, err = file.Stat(); err == nil {
		err = opened.readHeaderAndMask(step)
	}
	if err != nil {
		return nil, errors.Join(fmt.Errorf("open %s: %w", path, err), file.Close())
	}
	return opened, nil
}

func (f *layerFile) readHeaderAndMask(step StepID) error {
	var header layerHeader
	maskOffset := binary.Size(header) + checksumSize
	headerBytes, err := f.readSection(make([]byte, maskOffset), 0)
	if err != nil {
		return err
	}
	if _, err := binary.Decode(headerBytes, binary.LittleEndian, &header); err != nil {
		return err
	}
	f.seed = crc32.Checksum(headerBytes, checksumTable)
	f.geometry = Geometry{ColumnCount: int(header.ColumnCount), RowCount: int(header.RowCount), West: header.West}
	f.hasGust = f.layer == WaveLayer && int(header.FieldCount) > WaveLayer.fieldCount
	if header != newLayerHeader(step, f.getFieldCount(), f.geometry) || f.geometry.Validate() != nil {
		return fmt.Errorf("%w: unexpected header %+v", ErrCorrupt, header)
	}

	words := make([]uint64, getMaskWordCount(f.geometry.CellCount()))
	f.blocksOffset = maskOffset + binary.Size(words) + checksumSize
	maskBytes, err := f.readSection(make([]byte, f.blocksOffset-maskOffset), maskOffset)
	if err != nil {
		return err
	}
	if _, err := binary.Decode(maskBytes, binary.LittleEndian, words); err != nil {
		return err
	}
	f.mask = newCellMask(words)
	return nil
}

// readSection fills buffer from offset and returns it without its checksum.
func (f *layerFile) readSection(buffer []byte, offset int) ([]byte, error) {
	if _, err := f.file.ReadAt(buffer, int64(offset)); err != nil {
		return nil, fmt.Errorf("%w: %w", ErrCorrupt, err)
	}
	return verifyChecksum(buffer, f.seed+uint32(offset))
}

func (f *layerFile) getFieldCount() int {
	if f.hasGust {
		return f.layer.fieldCount + GustLayer.fieldCount
	}
	return f.layer.fieldCount
}

func (f *layerFile) getRecordSize() int { return f.getFieldCount() * codeSize }

// getRecord returns the record at an index of consecutive records.
func (f *layerFile) getRecord(records []byte, index int) record {
	return record{firstField: f.layer.firstField, codes: records[index*f.getRecordSize():][:f.getRecordSize()]}
}

// locateBlock returns the offset of a block and its size with the checksum.
func (f *layerFile) locateBlock(blockIndex int) (offset, size int) {
	recordCount := min(recordsPerBlock, f.mask.countRecords()-blockIndex*recordsPerBlock)
	offset = f.blocksOffset + blockIndex*(recordsPerBlock*f.getRecordSize()+checksumSize)
	return offset, recordCount*f.getRecordSize() + checksumSize
}

// readNearestRecord reads the nearest cell with data. The record is valid until buffer is used again.
func (f *layerFile) readNearestRecord(search *cellSearch, buffer *blockBuffer) (record, int, error) {
	cellIndex, isFound := search.findNearestCell(f.geometry, f.mask)
	if !isFound {
		return record{}, 0, ErrNoCoverage
	}
	recordIndex := f.mask.getRecordIndex(cellIndex)
	offset, size := f.locateBlock(recordIndex / recordsPerBlock)
	block, err := f.readSection(buffer[:size], offset)
	if err != nil {
		return record{}, 0, fmt.Errorf("read %s: %w", f.file.Name(), err)
	}
	return f.getRecord(block, recordIndex%recordsPerBlock), cellIndex, nil
}

// copyRecords verifies every block and writes its records to destination.
func (f *layerFile) copyRecords(destination io.Writer) error {
	reader := bufio.NewReaderSize(io.NewSectionReader(f.file, int64(f.blocksOffset), f.info.Size()), 1<<18)
	var buffer blockBuffer
	for blockIndex := 0; blockIndex*recordsPerBlock < f.mask.countRecords(); blockIndex++ {
		offset, size := f.locateBlock(blockIndex)
		if _, err := io.ReadFull(reader, buffer[:size]); err != nil {
			return fmt.Errorf("%w: %w", ErrCorrupt, err)
		}
		records, err := verifyChecksum(buffer[:size], f.seed+uint32(offset))
		if err != nil {
			return err
		}
		if _, err := destination.Write(records); err != nil {
			return err
		}
	}
	return nil
}

// close ignores the error: the file was only read.
func (f *layerFile) close() { _ = f.file.Close() }
