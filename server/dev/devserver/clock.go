package devserver

import (
	"sync/atomic"
	"time"
)

// clock runs with the system clock, at an adjustable offset. The zero value shows real time.
type clock struct{ offset atomic.Int64 }

func (c *clock) now() time.Time { return time.Now().Add(time.Duration(c.offset.Load())) }

func (c *clock) advance(duration time.Duration) { c.offset.Add(int64(duration)) }

func (c *clock) reset() { c.offset.Store(0) }

func (c *clock) isAdvanced() bool { return c.offset.Load() != 0 }
