package noaastub

import (
	"fmt"
	"io/fs"
	"strings"
	"time"
)

// capturedFile is one of NDBC's station files, newest row first.
type capturedFile struct {
	header     string
	timeLayout string
	rows       []capturedRow
	// shift moves the rows from the time of the capture to the start of the replay.
	shift time.Duration
}

type capturedRow struct {
	time time.Time
	// values is the line after its time columns.
	values string
}

func readCapturedFile(fixtures fs.FS, path string) (*capturedFile, error) {
	content, err := fs.ReadFile(fixtures, path)
	if err != nil {
		return nil, err
	}
	file := &capturedFile{timeLayout: rowTimeLayout}
	if strings.HasSuffix(path, ".drift") {
		file.timeLayout = "2006 01 02 1504"
	}
	for line := range strings.Lines(string(content)) {
		if strings.HasPrefix(line, "#") {
			file.header += line
			continue
		}
		timeLength := min(len(file.timeLayout), len(line))
		rowTime, err := time.Parse(file.timeLayout, line[:timeLength])
		if err != nil {
			return nil, fmt.Errorf("parse %s: %w", path, err)
		}
		file.rows = append(file.rows, capturedRow{rowTime, strings.TrimRight(line[timeLength:], "\n")})
	}
	if len(file.rows) == 0 {
		return nil, fmt.Errorf("%s has no rows", path)
	}
	return file, nil
}

// listRows returns the shifted rows that exist at now, newest first. Past the end of the capture,
// its last day repeats.
func (f *capturedFile) listRows(now time.Time) []capturedRow {
	const day = 24 * time.Hour
	captureEnd := f.rows[0].time
	var rows []capturedRow
	for repetition := max(int(now.Sub(captureEnd.Add(f.shift))/day)+1, 0); repetition >= 0; repetition-- {
		for _, row := range f.rows {
			if repetition > 0 && captureEnd.Sub(row.time) >= day {
				break
			}
			row.time = row.time.Add(f.shift + time.Duration(repetition)*day)
			if age := now.Sub(row.time); age >= 0 && age < historyDuration {
				rows = append(rows, row)
			}
		}
	}
	return rows
}

func (f *capturedFile) format(now time.Time) []byte {
	content := []byte(f.header)
	for _, row := range f.listRows(now) {
		content = fmt.Appendf(content, "%s%s\n", row.time.Format(f.timeLayout), row.values)
	}
	return content
}

// parseCells names a row's values by the header's first line.
func (f *capturedFile) parseCells(row capturedRow) cells {
	headerLine, _, _ := strings.Cut(f.header, "\n")
	return zipCells(strings.Fields(headerLine)[len(strings.Fields(f.timeLayout)):], strings.Fields(row.values))
}

func zipCells(names, values []string) cells {
	named := cells{}
	for index := range min(len(names), len(values)) {
		named[names[index]] = values[index]
	}
	return named
}
