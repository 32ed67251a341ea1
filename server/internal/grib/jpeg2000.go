package grib

import (
	"bytes"
	"encoding/binary"
	"errors"
	"fmt"
)

const (
	// startAndSizeMarkers are SOC and SIZ, which open every code stream.
	startAndSizeMarkers = 0xFF4F_FF51
	maxBitDepth         = 31
)

// zeroedBlock is far longer than any run of zeros in a real code stream, which is at most about 10 bytes.
var zeroedBlock = make([]byte, 1024)

// codeStreamHeader is the start of a JPEG 2000 code stream with one component (ITU-T T.800, A.5.1).
type codeStreamHeader struct {
	Markers        uint32
	_              [2]uint16
	Width, Height  uint32
	_              [6]uint32
	ComponentCount uint16
	// Precision is the bit depth minus 1, plus 128 if the values are signed.
	Precision uint8
}

// checkCodeStream rejects damage that ecCodes does not survive or notice. It overruns its buffer on an image
// larger than valueCount, aborts on signed values, and decodes an unwritten disk block to wrong values.
func checkCodeStream(codeStream []byte, valueCount int) error {
	if len(codeStream) == 0 { // A constant field has no image.
		return nil
	}
	var header codeStreamHeader
	if _, err := binary.Decode(codeStream, binary.BigEndian, &header); err != nil {
		return fmt.Errorf("read the JPEG 2000 header: %w", err)
	}
	if header.Markers != startAndSizeMarkers || header.ComponentCount != 1 || header.Precision >= maxBitDepth ||
		uint64(header.Width)*uint64(header.Height) != uint64(valueCount) {
		return fmt.Errorf("JPEG 2000 header %+v does not describe %d unsigned values", header, valueCount)
	}
	if bytes.Contains(codeStream, zeroedBlock) {
		return errors.New("the JPEG 2000 code stream has a block of zeros")
	}
	return nil
}
