package app.tactwell.clickengine

import java.io.IOException

/** Records what the player holds, on a manual clock. */
internal class FakePlayerHost : PlayerHost {
    override var uptimeMs = 0.0
    override var audioMode = AudioMode.NORMAL
    override val isMusicActive: Boolean get() = mediaStreamCount > 0
    override val mediaStreamCount: Int get() = otherStreamCount + outputs.count(FakeOutput::isOpen)

    var canOpenOutput = true
    var canBeginSession = true
    var isSessionActive = false
    var hasAudioFocus = false
    var otherStreamCount = 0
    var burstFrames = 96
    val loggedCauses = mutableListOf<String?>()
    val keepAwakeCalls = mutableListOf<Boolean>()
    val eventValues = mutableListOf<Double>()
    val outputs = mutableListOf<FakeOutput>()
    private var scheduledPoll: Runnable? = null
    private var pollTimeMs = 0.0

    val heldResources: List<String>
        get() = listOfNotNull(
            "output".takeIf { outputs.any(FakeOutput::isOpen) },
            "session".takeIf { isSessionActive },
            "keepAwake".takeIf { keepAwakeCalls.lastOrNull() == true },
            "timer".takeIf { scheduledPoll != null },
        )

    override fun openOutput(engine: Engine): AudioOutput {
        check(outputs.none(FakeOutput::isOpen)) { "Another output is still open" }
        if (!canOpenOutput) throw IOException("no device")
        return FakeOutput(engine, burstFrames).also(outputs::add)
    }

    override fun beginSession(isMixing: Boolean) {
        hasAudioFocus = !isMixing
        // A failed beginSession can leave the session partly acquired.
        isSessionActive = true
        check(canBeginSession) { "session refused" }
    }

    override fun endSession() {
        hasAudioFocus = false
        isSessionActive = false
    }

    override fun setKeepAwake(on: Boolean) {
        keepAwakeCalls.add(on)
    }

    override fun emitEvents(values: DoubleArray) {
        eventValues.addAll(values.asList())
    }

    override fun logError(message: String, cause: Throwable) {
        loggedCauses.add(cause.message)
    }

    override fun schedulePoll(poll: Runnable, delayMs: Double) {
        scheduledPoll = poll.takeIf { delayMs >= 0 }
        pollTimeMs = uptimeMs + delayMs
    }

    fun advanceClock(durationMs: Int) = repeat(durationMs) {
        uptimeMs += 1
        outputs.find { it.isOpen && !it.isDisconnected }?.renderMillisecond()
        val poll = scheduledPoll
        if (poll != null && uptimeMs >= pollTimeMs) {
            scheduledPoll = null
            poll.run()
        }
    }
}
