// Package grib splits GRIB2 files into messages and decodes them with ecCodes.
package grib

import (
	"bytes"
	"encoding/binary"
	"errors"
	"fmt"
)

const (
	startMarker       = "GRIB"
	endMarker         = "7777"
	indicatorSize     = 16
	sectionHeaderSize = 5
	localUseSection   = 2
	dataSection       = 7
)

// Message is one GRIB2 message with a single field, whose framing has been checked.
type Message []byte

// SplitMessages returns the messages of a file, which must consist of whole messages and nothing else.
// ecCodes does not check this: it accepts a truncated message.
func SplitMessages(content []byte) ([]Message, error) {
	if len(content) == 0 {
		return nil, errors.New("the GRIB2 file is empty")
	}
	var messages []Message
	for offset := 0; offset < len(content); {
		message, err := cutMessage(content[offset:])
		if err != nil {
			return nil, fmt.Errorf("GRIB2 message at offset %d: %w", offset, err)
		}
		messages = append(messages, message)
		offset += len(message)
	}
	return messages, nil
}

func cutMessage(content []byte) (Message, error) {
	if len(content) < indicatorSize || !bytes.HasPrefix(content, []byte(startMarker)) {
		return nil, fmt.Errorf("no %q indicator section", startMarker)
	}
	if edition := content[7]; edition != 2 {
		return nil, fmt.Errorf("edition is %d, expected 2", edition)
	}
	length := binary.BigEndian.Uint64(content[8:])
	if length < indicatorSize || length > uint64(len(content)) {
		return nil, fmt.Errorf("declared length is %d with %d bytes remaining", length, len(content))
	}
	sections, hasEndMarker := bytes.CutSuffix(content[indicatorSize:length], []byte(endMarker))
	if !hasEndMarker {
		return nil, fmt.Errorf("no %q end section", endMarker)
	}
	if err := checkSections(sections); err != nil {
		return nil, err
	}
	return Message(content[:length]), nil
}

// checkSections requires sections 1 to 7 in order, with no gap and nothing after them.
func checkSections(sections []byte) error {
	for number := byte(1); number <= dataSection; number++ {
		if len(sections) < sectionHeaderSize || sections[4] != number {
			if number == localUseSection {
				continue
			}
			return fmt.Errorf("section %d is missing", number)
		}
		length := uint64(binary.BigEndian.Uint32(sections))
		if length < sectionHeaderSize || length > uint64(len(sections)) {
			return fmt.Errorf("section %d declares length %d with %d bytes remaining", number, length, len(sections))
		}
		sections = sections[length:]
	}
	if len(sections) > 0 {
		return fmt.Errorf("%d bytes follow the data section", len(sections))
	}
	return nil
}
