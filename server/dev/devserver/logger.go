package devserver

import (
	"context"
	"fmt"
	"io"
	"log"
	"log/slog"
	"slices"
	"strings"
)

// progressHandler writes a record as one plain line. Above the debug level it drops the access log
// and most of the lines about single model steps.
type progressHandler struct {
	output     *log.Logger
	level      slog.Level
	attributes []slog.Attr
}

func newLogger(output io.Writer, level slog.Level) *slog.Logger {
	return slog.New(progressHandler{output: log.New(output, "", 0), level: level})
}

func (h progressHandler) Enabled(_ context.Context, level slog.Level) bool { return level >= h.level }

func (h progressHandler) WithGroup(string) slog.Handler { return h }

func (h progressHandler) WithAttrs(attributes []slog.Attr) slog.Handler {
	h.attributes = slices.Concat(h.attributes, attributes)
	return h
}

func (h progressHandler) Handle(_ context.Context, record slog.Record) error {
	record.AddAttrs(h.attributes...)
	line := record.Message
	if record.Level > slog.LevelInfo {
		line = strings.ToLower(record.Level.String()) + ": " + line
	}
	isRoutine := record.Level == slog.LevelInfo && record.Message == "request"
	record.Attrs(func(attribute slog.Attr) bool {
		if record.Message == "model step published" {
			if attribute.Key != "progress" {
				return true
			}
			isRoutine = !isMilestone(attribute.Value.String())
		}
		line += " " + attribute.String()
		return true
	})
	if !isRoutine || h.level <= slog.LevelDebug {
		h.output.Print(line)
	}
	return nil
}

// isMilestone reports whether progress, such as "24/73", is the first, the last or every 24th step.
func isMilestone(progress string) bool {
	var position, total int
	_, err := fmt.Sscanf(progress, "%d/%d", &position, &total)
	return err != nil || position == 1 || position == total || position%24 == 0
}
