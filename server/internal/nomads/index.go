package nomads

import (
	"bytes"
	"errors"
	"fmt"
	"strconv"
	"strings"
	"time"
)

const indexColumnCount = 6

// Variable is a field as an index names it, such as {"TMP", "2 m above ground"}.
type Variable struct {
	Name, Level string
}

// ByteRange is the position of a message in its file. Last is inclusive, and negative for the final
// message, whose end the index does not give.
type ByteRange struct {
	First, Last int64
}

func (r ByteRange) formatHeader() string {
	if r.Last < 0 {
		return fmt.Sprintf("bytes=%d-", r.First)
	}
	return fmt.Sprintf("bytes=%d-%d", r.First, r.Last)
}

type indexEntry struct {
	offset      int64
	cycle, step string
	variable    Variable
}

// Index is the inventory of a GRIB2 file, in file order.
type Index []indexEntry

// ParseIndex parses lines of the form "14:6574247:d=2025080100:GUST:surface:7 hour fcst:".
func ParseIndex(content []byte) (Index, error) {
	var index Index
	lineNumber := 0
	for line := range bytes.Lines(content) {
		lineNumber++
		text := strings.TrimSpace(string(line))
		if text == "" {
			continue
		}
		// The colon after the step shows that the line is not cut short.
		columns := strings.Split(text, ":")
		if len(columns) <= indexColumnCount {
			return nil, fmt.Errorf("index line %d has fewer than %d colon-terminated columns", lineNumber, indexColumnCount)
		}
		offset, err := strconv.ParseInt(columns[1], 10, 64)
		if err != nil || offset < 0 || (len(index) > 0 && offset < index[len(index)-1].offset) {
			return nil, fmt.Errorf("index line %d has offset %.20q, expected an ascending byte offset", lineNumber, columns[1])
		}
		index = append(index, indexEntry{offset: offset, cycle: columns[2], step: columns[5], variable: Variable{columns[3], columns[4]}})
	}
	if len(index) == 0 {
		return nil, errors.New("the index is empty")
	}
	return index, nil
}

// FindRange locates the instantaneous value of a variable. It compares whole columns, because an index
// also lists averages and similar names such as "TMP:2 mb".
func (index Index) FindRange(variable Variable, cycleTime time.Time, forecastHour int) (ByteRange, error) {
	cycle, step := "d="+cycleTime.UTC().Format("2006010215"), fmt.Sprintf("%d hour fcst", forecastHour)
	if forecastHour == 0 {
		step = "anl"
	}
	for entryIndex, entry := range index {
		if entry.variable != variable || entry.cycle != cycle || entry.step != step {
			continue
		}
		// The fields of a multi-field message share an offset.
		for _, next := range index[entryIndex+1:] {
			if next.offset > entry.offset {
				return ByteRange{First: entry.offset, Last: next.offset - 1}, nil
			}
		}
		return ByteRange{First: entry.offset, Last: -1}, nil
	}
	return ByteRange{}, fmt.Errorf("the index has no entry %s:%s:%s:%s", cycle, variable.Name, variable.Level, step)
}
