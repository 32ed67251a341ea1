package noaastub

import (
	"cmp"
	"fmt"
	"io/fs"
	"path/filepath"
	"strings"
	"time"
)

// capturedLatestRow is one station's row of the captured latest_obs.txt.
type capturedLatestRow struct {
	stationID string
	lat, lon  float64
	time      time.Time
	values    cells
}

func (r *Replay) readBuoyFiles(fixtures fs.FS, startTime time.Time) (err error) {
	if r.stationList, err = fs.ReadFile(fixtures, "ndbc/activestations.xml"); err != nil {
		return err
	}
	if r.latestRows, err = readLatestRows(fixtures, "ndbc/data/latest_obs/latest_obs.txt"); err != nil {
		return err
	}
	r.stationFiles = map[string]*capturedFile{}
	// A 5-day capture replaces the station's other one, which dates from another time.
	for _, pattern := range []string{"realtime2/*.txt", "realtime2/*.drift", "realtime2/*.spec", "5day2/*"} {
		paths, err := fs.Glob(fixtures, "ndbc/data/"+pattern)
		if err != nil {
			return err
		}
		for _, path := range paths {
			if r.stationFiles[strings.Replace(filepath.Base(path), "_5day", "", 1)], err = readCapturedFile(fixtures, path); err != nil {
				return err
			}
		}
	}
	// A station's files move together, so that its .spec rows still match its .txt rows.
	for name, file := range r.stationFiles {
		reference := cmp.Or(r.findWeatherFile(strings.TrimSuffix(name, filepath.Ext(name))), file)
		file.shift = startTime.Sub(reference.rows[0].time).Truncate(10 * time.Minute)
	}
	return nil
}

func readLatestRows(fixtures fs.FS, path string) ([]capturedLatestRow, error) {
	const leadingColumnCount = 8
	content, err := fs.ReadFile(fixtures, path)
	if err != nil {
		return nil, err
	}
	lines := strings.Split(strings.TrimSpace(string(content)), "\n")
	var rows []capturedLatestRow
	for _, line := range lines[min(2, len(lines)):] {
		var row capturedLatestRow
		var year, month, day, hour, minute int
		if _, err := fmt.Sscanf(line, "%s %g %g %d %d %d %d %d", &row.stationID, &row.lat, &row.lon, &year, &month, &day, &hour, &minute); err != nil {
			return nil, fmt.Errorf("parse %s: %w", path, err)
		}
		row.time = time.Date(year, time.Month(month), day, hour, minute, 0, 0, time.UTC)
		row.values = zipCells(strings.Fields(lines[0])[leadingColumnCount:], strings.Fields(line)[leadingColumnCount:])
		rows = append(rows, row)
	}
	return rows, nil
}

func (r *Replay) findWeatherFile(stationID string) *capturedFile {
	return cmp.Or(r.stationFiles[stationID+".txt"], r.stationFiles[stationID+".drift"])
}

func (r *Replay) formatStationList() []byte { return r.stationList }

// formatLatestObservations repeats a station's captured row every hour, unless it has a file to take a row from.
func (r *Replay) formatLatestObservations(now time.Time) []byte {
	content := []byte(latestLayout.header)
	for _, row := range r.latestRows {
		row.time = row.time.Add(now.Sub(row.time).Truncate(time.Hour))
		if file := r.findWeatherFile(row.stationID); file != nil {
			newest := file.listRows(now)[0]
			row.time, row.values = newest.time, file.parseCells(newest)
		}
		content = appendLatestRow(content, row.stationID, row.lat, row.lon, row.time, row.values)
	}
	return content
}

func (r *Replay) formatStationFile(stationID, extension string, now time.Time) []byte {
	file := r.stationFiles[stationID+"."+extension]
	if file == nil {
		return nil
	}
	return file.format(now)
}
